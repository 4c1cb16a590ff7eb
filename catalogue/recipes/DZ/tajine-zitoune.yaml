title: {fr: Tajine zitoune, en: Tajine zitoune}
aliases: [tadjine zitoun, poulet aux olives algérien, طاجين الزيتون]
summary:
  fr: Poulet aux olives vertes et aux carottes en sauce claire, présent à tous les mariages et aux dîners de ramadan.
  en: Chicken with green olives and carrots in a pale sauce, a fixture of weddings and Ramadan dinners.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
occasions: [iftar, ceremony]
keeps: 3
freezes: true
goes_with: [dz-bourek]
starch: {side: ma-pain-rond, dish: {fr: Tajine zitoune, en: Tajine zitoune}, alternatives: [dz-baguette, ci-riz-blanc]}
art: {vessel: plate, plating: pool, sauce: smooth yellow, toppings: [drumstick, olive green, carrot, mushroom], finish: herbs}
ingredients:
  - 700 g chicken_thigh
  - 250 g green_olives | dénoyautées | pitted
  - 3 carrot | en rondelles | sliced
  - 150 g mushroom | émincés | sliced
  - 1 onion | râpé | grated
  - 2 tbsp vegetable_oil
  - 0.5 tsp turmeric
  - 1 bay_leaf
  - 600 ml water
  - 2 tsp cornflour
  - 0.5 lemon
  - 1 round_bread for_starch
  - salt
steps:
  - fr: Faites blondir le poulet et l’oignon 10 min dans l’huile avec le curcuma et le laurier. Salez à peine.
    en: Lightly brown the chicken and onion in the oil for 10 min with the turmeric and bay leaf. Add very little salt.
  - fr: Mettez les carottes et l’eau, couvrez et comptez 25 min à feu moyen.
    en: Put in the carrots and water, cover and allow 25 min over medium heat.
  - fr: Pendant ce temps, ébouillantez les olives 5 min, changez l’eau et recommencez pour les dessaler.
    en: Meanwhile, boil the olives for 5 min, change the water and repeat to draw out the brine.
  - fr: Ajoutez olives et champignons à la cocotte pour 15 min ; le poulet ne doit plus être rosé à l’os.
    en: Add the olives and mushrooms to the pot for 15 min; the chicken must not be pink at the bone.
  - fr: Liez avec la fécule délayée dans le jus du citron et faites bouillir 2 min.
    en: Thicken with the cornflour slaked in the lemon juice and boil for 2 min.
  - fr: Disposez le pain en quartiers autour du plat.
    en: Lay the bread in wedges around the dish.
    for_starch: true
