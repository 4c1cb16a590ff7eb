title: {fr: Sawa sawa, en: Sawa sawa}
aliases: [sour sour, sorrel plasas]
summary:
  fr: Plasas acidulé d’oseille, adouci à l’égousi, qui réveille l’appétit par temps chaud.
  en: A tart sorrel plasas, softened with egusi, that wakes the appetite in hot weather.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sawa sawa, en: Sawa sawa}, alternatives: [sl-foofoo]}
art: {vessel: bowl, plating: beside, base: rice, sauce: leafy khaki red, toppings: [smoked_fish]}
ingredients:
  - 350 g sorrel_leaves
  - 220 g smoked_catfish | sans arêtes | boned
  - 70 g egusi | moulues | ground
  - 1 tsp ogiri
  - 1 onion | haché | chopped
  - 1 scotch_bonnet optional
  - 3 tbsp palm_oil
  - 550 ml water
  - 300 g rice for_starch
  - salt
steps:
  - fr: Réunissez l’eau, l’huile de palme, le silure fumé, l’oignon, le piment et l’ogiri et faites bouillir 15 min.
    en: Combine the water, palm oil, smoked catfish, onion, Scotch bonnet and ogiri and boil for 15 min.
  - fr: Pendant ce temps, hachez l’oseille, arrosez-la d’eau bouillante dans une passoire et pressez-la.
    en: Meanwhile, chop the sorrel, pour boiling water over it in a colander and press it.
  - fr: Ajoutez l’égousi, puis les feuilles, salez et laissez mijoter 18 min, jusqu’à ce qu’elles soient fondues.
    en: Add the egusi, then the leaves, season and simmer for 18 min, until they are very soft.
  - fr: Pendant ce temps, cuisez le riz 16 min à l’eau, sans sel, pour équilibrer cette sauce vive.
    en: Meanwhile, boil the rice for 16 min, unsalted, to balance this sharp sauce.
    for_starch: true
