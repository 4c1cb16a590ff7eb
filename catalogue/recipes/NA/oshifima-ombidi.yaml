title: {fr: Oshifima et ombidi, en: Oshifima with ombidi}
aliases: [oshithima, omboga, ekaka]
summary:
  fr: Pâte de mil et feuilles sauvages cueillies entre ses rangs, le repas quotidien du pays ovambo.
  en: Stiff pearl millet with the wild greens picked between its rows, the daily meal of Owambo.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
goes_with: [na-oshikundu]
starch: {side: na-oshifima, dish: {fr: Ombidi, en: Ombidi}, alternatives: [za-stywe-pap]}
art: {vessel: clay, plating: beside, base: ball grey, sauce: leafy dark_green gold}
ingredients:
  - 600 g spider_plant_leaves
  - 2 tomato | hachées | chopped
  - 3 tbsp vegetable_oil
  - 330 g millet_flour for_starch
  - 1 l water for_starch
  - salt
steps:
  - fr: Débarrassez les feuilles de cléome de leur sable et faites-les bouillir 1 h, jusqu’à ce qu’elles perdent leur amertume. Égouttez.
    en: Wash the sand from the spider plant leaves and boil for 1 h, until they lose their bitterness. Drain.
  - fr: Salez-les seulement alors et laissez-les compoter 15 min avec les tomates et l’huile.
    en: Salt them only now and let them stew for 15 min with the tomatoes and oil.
  - fr: Pendant ce temps, jetez la farine de mil par poignées dans l’eau bouillante et battez 12 min, en une pâte grise et serrée. Servez-la sur un plat de vannerie, les feuilles à part.
    en: Meanwhile, throw the millet flour by handfuls into the boiling water and beat for 12 min, until grey and tight. Serve on a woven plate, with the greens apart.
    for_starch: true
