title: {fr: Voanemba au gingembre, en: Voanemba with ginger}
aliases: [lojy]
summary:
  fr: Niébé en sauce claire au gingembre, le repas des campagnes de l’Ouest et du Sud.
  en: Cowpeas in a thin ginger gravy, the country meal of the west and south.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 3
freezes: true
goes_with: [mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Voanemba au gingembre, en: Voanemba with ginger}, alternatives: [cm-manioc-bouilli]}
art: {vessel: calabash, plating: beside, base: rice, sauce: beans brown, toppings: [tomato]}
ingredients:
  - 220 g black_eyed_peas
  - 25 g ginger
  - 2 tomato
  - 1 onion
  - 4 tsp vegetable_oil
  - 290 g rice for_starch
  - salt
steps:
  - fr: Lavez le niébé et cuisez-le à grande eau, 10 min à gros bouillons et 35 min à feu réduit.
    en: Wash the black-eyed beans and cook in plenty of water, 10 min at a full boil and 35 min on reduced heat.
  - fr: Dans une poêle, brunissez 6 min l’oignon et le gingembre hachés dans l’huile, puis écrasez-y les tomates.
    en: In a frying pan, brown the chopped onion and ginger in the oil for 6 min, then crush in the tomatoes.
  - fr: Renversez dans le niébé, salez et laissez bouillir 15 min en gardant assez de jus pour mouiller l’assiette.
    en: Tip into the beans, season and boil for 15 min, keeping enough liquid to moisten the plate.
  - fr: Pendant ce temps, faites gonfler le riz 15 min sur feu doux dans une marmite couverte, avec une fois et demie son volume d’eau.
    en: Meanwhile, let the rice swell in one and a half times its volume of water in a covered pot over low heat for 15 min.
    for_starch: true
