title: {fr: Riz au soumbala, en: Malian soumbala rice}
summary:
  fr: Riz étuvé bruni au néré fermenté et aux feuilles d’oignon, servi à midi, ici sans viande ni poisson fumé.
  en: Parboiled rice browned with fermented locust beans and onion tops, served at midday, here without meat or smoked fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: crown, base: rice brown, toppings: [aubergine light_green, chilli], finish: herbs}
ingredients:
  - 45 g soumbala
  - 2 clove garlic
  - 2 onion | hachés | chopped
  - 3 tbsp vegetable_oil
  - 4 african_aubergine | fendues | split
  - 1 scotch_bonnet optional
  - 850 ml water
  - 320 g parboiled_rice
  - 1 bunch spring_onion | ciselés | sliced
  - salt
steps:
  - fr: Pilez le soumbala avec l’ail. Faites revenir les oignons 6 min dans l’huile, puis la moitié de cette pâte 1 min.
    en: Pound the locust beans with the garlic. Fry the onions in the oil for 6 min, then half of this paste for 1 min.
  - fr: Ajoutez l’eau, les aubergines, le piment entier et du sel ; faites bouillir 8 min.
    en: Add the water, aubergines, whole Scotch bonnet and salt; boil for 8 min.
  - fr: Versez le riz et cuisez 20 min à couvert sur feu doux.
    en: Tip in the rice and cook, covered, on low heat for 20 min.
  - fr: Répandez dessus le reste de soumbala et les oignons verts, refermez 5 min, puis mélangez.
    en: Scatter the remaining locust beans and the spring onions on top, close for 5 min, then stir through.
