title: {fr: Sauce d’arachide et patates douces, en: Groundnut sauce with sweet potatoes}
aliases: [isosi y’ubunyobwa, ubunyobwa]
summary:
  fr: Une sauce pâle et douce de farine d’arachide, au poivron et au céleri, pour les soirs sans viande.
  en: A pale, mild sauce of peanut flour with green pepper and celery, for evenings without meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
freezes: true
starch: {side: rw-ibijumba, dish: {fr: Sauce d’arachide, en: Groundnut sauce}, alternatives: [rw-ubugali, tz-wali-mweupe, ug-matooke-nature]}
art: {vessel: clay, plating: beside, base: tubers cream, sauce: creamy beige, toppings: [pepper]}
ingredients:
  - 1 tbsp vegetable_oil
  - 1 red_onion | haché | chopped
  - 0.5 green_pepper | haché | chopped
  - 2 sprig celery | haché | chopped
  - 2 tomato | pelées | peeled
  - 140 g peanut_flour
  - 650 ml water
  - 1.1 kg sweet_potato for_starch
  - salt
steps:
  - fr: Faites suer l’oignon, le poivron et le céleri 4 min dans l’huile, puis écrasez-y les tomates.
    en: Sweat the onion, green pepper and celery in the oil for 4 min, then squash in the tomatoes.
  - fr: Battez la poudre d’arachide avec l’eau froide, versez dans la casserole et tournez jusqu’au premier bouillon.
    en: Beat the ground peanuts with the cold water, pour into the pan and stir until the first bubble.
  - fr: "Salez et laissez frémir 25 min sans couvrir, en raclant le fond de temps en temps : la sauce perd son goût de cru et nappe la cuillère."
    en: "Add salt and simmer uncovered for 25 min, scraping the base from time to time: the sauce loses its raw taste and coats the spoon."
  - fr: Pendant ce temps, cuisez les patates douces épluchées 25 min dans une marmite close, avec de l’eau à mi-hauteur.
    en: Meanwhile, cook the peeled sweet potatoes for 25 min in a closed pot, with water halfway up them.
    for_starch: true
