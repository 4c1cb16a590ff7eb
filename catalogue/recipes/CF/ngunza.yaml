title: {fr: Ngunza, en: Ngunza}
aliases: [ngoundja, ngunza na gozo]
summary:
  fr: Sauce épaisse de feuilles de manioc, de tomate et d’arachide, ici sans viande ni poisson, le déjeuner centrafricain par excellence.
  en: A thick sauce of cassava leaves, tomato and peanut, here without meat or fish, the essential Central African lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
starch: {side: cf-gozo, dish: {fr: Ngunza, en: Ngunza}, alternatives: [cd-chikwangue, ci-riz-blanc]}
art: {vessel: calabash, plating: beside, base: ball cream, sauce: leafy dark_green, toppings: [tomato]}
ingredients:
  - 500 g cassava_leaves | concassées | coarsely pounded
  - 3 tomato | concassées | chopped
  - 1 onion | haché | chopped
  - 3 clove garlic | écrasé | crushed
  - 100 g peanut_paste
  - 2 tbsp palm_oil
  - 1 l water
  - 320 g cassava_flour for_starch
  - salt
steps:
  - fr: Jetez les feuilles de manioc dans l’eau bouillante et laissez-les cuire 45 min à découvert.
    en: Throw the cassava leaves into the boiling water and leave them to cook uncovered for 45 min.
  - fr: À part, réduisez en purée l’oignon, l’ail et les tomates 8 min dans l’huile de palme, puis fondez-y la pâte d’arachide.
    en: Separately, cook the onion, garlic and tomatoes to a pulp for 8 min in the palm oil, then melt in the peanut butter.
  - fr: Mélangez aux feuilles, salez et laissez épaissir 25 min.
    en: Mix with the leaves, season and thicken for 25 min.
  - fr: Pendant ce temps, tamisez la farine de manioc et brassez-la 8 min à feu doux dans une fois et demie son volume d’eau bouillante. Arrondissez ce gozo et servez-le avec la sauce.
    en: Meanwhile, sift the cassava flour and churn it for 8 min over low heat in one and a half times its volume of boiling water. Round off this gozo and serve with the sauce.
    for_starch: true
