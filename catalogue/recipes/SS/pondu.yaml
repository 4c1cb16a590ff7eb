title: {fr: Pondu zandé, en: Azande pondu}
summary:
  fr: Feuilles de manioc blanchies, pilées et finies à l’arachide, sur du manioc bouilli, le repas de l’Équatoria-Occidental.
  en: Cassava leaves blanched, pounded and finished with peanut, over boiled cassava, the meal of Western Equatoria.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: regional
keeps: 3
freezes: true
starch: {side: cm-manioc-bouilli, dish: {fr: Pondu zandé, en: Azande pondu}, alternatives: [ss-asida, tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: tubers white, sauce: leafy dark_green orange, toppings: []}
ingredients:
  - 500 g cassava_leaves
  - 2 tbsp palm_oil
  - 4 tbsp peanut_paste
  - 900 ml water
  - 900 g cassava for_starch
  - salt
steps:
  - fr: Blanchissez les feuilles de manioc 10 min, jetez cette eau, pressez-les et pilez-les.
    en: Blanch the cassava leaves for 10 min, discard that water, squeeze and pound them.
  - fr: Faites-les bouillir 1 h avec l’eau et l’huile de palme, sans couvercle pendant la première moitié.
    en: Boil them for 1 h with the water and palm oil, uncovered for the first half.
  - fr: Pendant ce temps, épluchez le manioc, retirez sa fibre centrale et cuisez-le 30 min à grande eau, jusqu’à ce qu’il soit tendre à cœur. Jetez l’eau.
    en: Meanwhile, peel the cassava, remove its woody core and boil in plenty of water for 30 min, until tender right through. Discard the water.
    for_starch: true
  - fr: Liez les feuilles avec la pâte d’arachide, salez et remuez 6 min.
    en: Bind the leaves with the peanut butter, season and stir for 6 min.
  - fr: Servez avec le manioc bouilli.
    en: Serve with the boiled cassava.
    for_starch: true
