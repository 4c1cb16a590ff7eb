title: {fr: Fouto et déré, en: Futo with dere}
aliases: [futo, déré, couscous soninké]
summary:
  fr: Le couscous du soir des Soninké, sous une sauce de feuilles de niébé à l’arachide, ici sans viande ni poisson.
  en: The evening couscous of the Soninke, under a sauce of cowpea leaves and peanuts, here without meat or fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: regional
keeps: 3
freezes: true
starch: {side: sn-thiere-nature, dish: {fr: Sauce déré, en: Dere sauce}, alternatives: [ci-riz-blanc, gn-fonio-nature]}
art: {vessel: calabash, plating: beside, base: couscous beige, sauce: leafy green, toppings: [peanut]}
ingredients:
  - 350 g cowpea_leaves
  - 120 g raw_peanuts
  - 1 onion
  - 1 dried_chilli optional
  - 900 ml water | pour la sauce | for the sauce
  - 300 g millet_couscous for_starch
  - 2 tsp dried_okra for_starch | en poudre | ground
  - salt
steps:
  - fr: Hachez les feuilles de niébé aussi fin que possible et faites-les bouillir 15 min dans l’eau.
    en: Chop the cowpea leaves as finely as you can and boil them in the water for 15 min.
  - fr: Pilez les arachides crues en farine, puis l’oignon et le piment. Versez sur les feuilles, salez et cuisez 30 min à feu doux, jusqu’à obtenir une sauce vert pâle et onctueuse.
    en: Pound the raw peanuts to a meal, then the onion and chilli. Tip onto the leaves, season and cook on low heat for 30 min, to a pale green, velvety sauce.
  - fr: Pendant ce temps, réhydratez le couscous de mil avec son volume d’eau, chauffez-le 12 min à la vapeur et poudrez-le de gombo séché.
    en: Meanwhile, rehydrate the millet couscous with its own volume of water, steam it for 12 min and dust it with the dried okra.
    for_starch: true
  - fr: Versez le déré dessus et mélangez à la main, chacun de son côté du plat.
    en: Pour the dere over and mix by hand, each on their own side of the dish.
    for_starch: true
