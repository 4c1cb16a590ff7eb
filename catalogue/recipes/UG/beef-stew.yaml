title: {fr: Bœuf en sauce et riz, en: Beef stew with rice}
aliases: [ennyama, ennyama y’ente]
summary:
  fr: Bœuf passé sur la braise avant de mijoter dans un jus léger, la sauce de viande courante en Ouganda.
  en: Beef browned over the coals before it stews in a thin gravy, Uganda’s usual meat stew.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: everyday
keeps: 3
freezes: true
goes_with: [ke-terere, ug-butunda]
starch: {side: tz-wali-mweupe, dish: {fr: Bœuf en sauce, en: Beef stew}, alternatives: [ug-matooke-nature, ug-posho, ug-kalo]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth brown, toppings: [meat, carrot]}
ingredients:
  - 600 g beef | en gros morceaux | in large pieces
  - 1 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 4 tomato | pelées, hachées | peeled and chopped
  - 1 green_pepper | en dés | diced
  - 1 carrot | en rondelles | sliced
  - 2 tsp curry_powder
  - 750 ml water
  - 340 g rice for_starch
  - salt
steps:
  - fr: Salez le bœuf et saisissez-le 12 min sur la braise ou sous le gril, pour qu’il brunisse et prenne un goût de fumée. Coupez-le en bouchées.
    en: Salt the beef and sear it for 12 min over coals or under the grill, so that it browns and takes on a smoky taste. Cut it into bites.
  - fr: Dans une marmite, laissez l’oignon, les tomates et le curry se défaire 8 min dans l’huile.
    en: In a pot, let the onion, tomatoes and curry powder collapse in the oil for 8 min.
  - fr: Ajoutez la viande et l’eau, couvrez et laissez frémir 1 h.
    en: Add the meat and water, cover and keep at a simmer for 1 h.
  - fr: "Mettez la carotte et le poivron vert et cuisez encore 18 min : la viande doit céder sous la cuillère et le jus rester abondant."
    en: "Put in the carrot and green pepper and cook for 18 min more: the meat should give under a spoon, with plenty of gravy left."
  - fr: Pendant ce temps, portez le riz à ébullition avec deux fois son volume d’eau salée, puis laissez-le sécher 15 min à couvert, feu au minimum.
    en: Meanwhile, bring the rice to the boil with twice its volume of salted water, then let it dry for 15 min, covered, on the lowest heat.
    for_starch: true
