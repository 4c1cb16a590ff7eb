title: {fr: Bambucha, en: Bambucha}
aliases: [mendjaa, mandja]
summary:
  fr: Feuilles de manioc tendres dans un jus de noix de palme fraîches, le plat quotidien des Fang du Río Muni.
  en: Tender cassava leaves in the juice of fresh palm nuts, the daily dish of the Fang of Río Muni.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: everyday
keeps: 3
freezes: true
starch: {side: cm-plantains-verts-bouillis, dish: {fr: Bambucha, en: Bambucha}, alternatives: [cm-baton-de-manioc, cm-macabo-bouilli]}
art: {vessel: clay, plating: beside, base: tubers yellow, sauce: leafy dark_green red, toppings: [chilli]}
ingredients:
  - 500 g cassava_leaves
  - 550 g palm_nuts
  - 1 scotch_bonnet optional
  - 600 ml water | tiède | warm
  - 4 green_plantain for_starch
  - salt
steps:
  - fr: Pilez les feuilles de manioc avec le piment, couvrez-les d’eau et faites-les bouillir 35 min sans couvercle.
    en: Pound the cassava leaves with the Scotch bonnet, cover with water and boil for 35 min with no lid.
  - fr: Pendant ce temps, ramollissez les noix de palme 30 min à l’eau bouillante.
    en: Meanwhile, soften the palm nuts in boiling water for 30 min.
  - fr: Écrasez-les au mortier, lavez la pulpe dans l’eau tiède et passez ce jus orange sur les feuilles.
    en: Crush them in a mortar, wash the pulp in the warm water and strain this orange juice over the leaves.
  - fr: Salez et laissez réduire 40 min, jusqu’à la consistance d’une purée.
    en: Season and reduce for 40 min, to the thickness of a purée.
  - fr: Pendant ce temps, pelez les plantains et faites-les bouillir 30 min. Égouttez-les et servez-les avec les feuilles.
    en: Meanwhile, peel the plantains and boil them for 30 min. Drain and serve with the leaves.
    for_starch: true
