title: {fr: Curry de poisson de Durban, en: Durban fish curry}
summary:
  fr: Darnes dans une sauce rouge, acide de tamarin et sans coco, le déjeuner du samedi des familles tamoules.
  en: Fish steaks in a red, tamarind-sour gravy with no coconut, Saturday lunch in Tamil homes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: regional
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Curry de poisson de Durban, en: Durban fish curry}, alternatives: [za-roti, za-uphuthu, za-sliced-bread]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth crimson orange, toppings: [fish_steak, aubergine, chilli green]}
ingredients:
  - 650 g kingfish | en darnes | in steaks
  - 5 tomato | mixées | blended
  - 1 onion
  - 0.5 aubergine
  - 8 clove garlic
  - 25 g tamarind
  - 2 tbsp curry_powder | fort | hot
  - 0.5 tsp fenugreek
  - 2 sprig curry_leaves
  - 3 tbsp vegetable_oil
  - 280 g rice for_starch
  - salt
steps:
  - fr: Dans une sauteuse, faites revenir 5 min dans l’huile le fenugrec, les feuilles de curry, l’oignon émincé et l’ail entier.
    en: In a wide pan, fry the fenugreek, curry leaves, sliced onion and whole garlic in the oil for 5 min.
  - fr: Ajoutez le curry en poudre, les tomates et l’aubergine en bâtons. Cuisez 15 min, puis versez le tamarin délayé dans de l’eau chaude et filtré.
    en: Add the curry powder, tomatoes and aubergine in fingers. Cook for 15 min, then pour in the tamarind, soaked in hot water and strained.
  - fr: Salez, rangez le thazard en une couche et laissez frémir 12 min en l’arrosant, sans le retourner.
    en: Season, lay in the kingfish in one layer and simmer for 12 min, basting but not turning it.
  - fr: Pendant ce temps, cuisez le riz 12 min dans beaucoup d’eau salée et égouttez-le bien.
    en: Meanwhile, cook the rice in lots of salted water for 12 min and drain it well.
    for_starch: true
