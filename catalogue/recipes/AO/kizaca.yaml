title: {fr: Kizaca, en: Kizaca}
aliases: [quizaca, kisaca]
summary:
  fr: Feuilles de manioc cuites dans un lait d’arachides crues, ici sans poisson ni viande, un classique du déjeuner du samedi.
  en: Cassava leaves cooked in a milk of raw peanuts, here without fish or meat, a classic of Saturday lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Kizaca, en: Kizaca}, alternatives: [ao-funge, ao-pirao]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy khaki, toppings: [peanut]}
ingredients:
  - 500 g cassava_leaves | pilées | pounded
  - 140 g raw_peanuts
  - 1 onion
  - 3 clove garlic
  - 1 bay_leaf
  - 1 tbsp vegetable_oil
  - 400 ml water
  - 280 g rice for_starch
  - salt
steps:
  - fr: Couvrez largement d’eau les feuilles de manioc et faites-les bouillir 40 min, casserole ouverte, jusqu’à ce qu’elles soient presque à sec.
    en: Cover the cassava leaves generously with water and boil for 40 min in an open pan, until almost dry.
  - fr: Broyez les arachides avec l’eau mesurée pour obtenir un liquide blanc.
    en: Grind the peanuts with the measured water to a white liquid.
  - fr: Faites revenir l’oignon et l’ail hachés avec le laurier 5 min dans l’huile. Ajoutez les feuilles, les arachides et du sel, et laissez épaissir 28 min.
    en: Fry the chopped onion and garlic with the bay leaf for 5 min in the oil. Add the leaves, peanuts and salt, and thicken for 28 min.
  - fr: Pendant ce temps, cuisez le riz 14 min dans une grande casserole d’eau bouillante salée. Égouttez-le et servez-le avec la kizaca.
    en: Meanwhile, cook the rice for 14 min in a large pan of boiling salted water. Drain and serve with the kizaca.
    for_starch: true
