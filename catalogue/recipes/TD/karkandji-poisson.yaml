title: {fr: Moulah karkandji, en: Moulah karkandji}
aliases: [sauce oseille au sésame]
summary:
  fr: Oseille adoucie au sésame avec du poisson fumé du lac Tchad, une sauce de midi pour la boule de sorgho.
  en: Sorrel mellowed with sesame and smoked Lake Chad fish, a midday sauce for the sorghum ball.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
starch: {side: td-boule-de-sorgho, dish: {fr: Moulah karkandji, en: Moulah karkandji}, alternatives: [td-boule-de-mil, td-boule-de-mais]}
art: {vessel: calabash, plating: beside, base: ball brown, sauce: leafy khaki, toppings: [smoked_fish], finish: sesame}
ingredients:
  - 300 g sorrel_leaves
  - 220 g smoked_catfish | sans arêtes | boned
  - 80 g sesame_seeds
  - 1 onion
  - 1 pinch potash | natron | natron
  - 650 ml water
  - 320 g sorghum_flour for_starch
  - salt
steps:
  - fr: Blondissez le sésame 4 min à sec et pilez-le en poudre.
    en: Lightly toast the sesame for 4 min in a dry pan and pound it to a meal.
  - fr: Faites bouillir 15 min l’eau, l’oignon haché, le silure fumé nettoyé et le sésame.
    en: Boil the water, chopped onion, cleaned smoked catfish and sesame for 15 min.
  - fr: Ajoutez l’oseille et la potasse, qui fait mousser la sauce et coupe l’acidité. Salez et cuisez 18 min.
    en: Add the sorrel and the potash, which makes the sauce foam and cuts its sourness. Season and cook for 18 min.
  - fr: Pendant ce temps, battez la farine de sorgho 14 min dans de l’eau bouillante, environ trois mesures pour deux de farine, et servez-la en boule.
    en: Meanwhile, beat the sorghum flour for 14 min in boiling water, about three measures to two of flour, and serve it as a ball.
    for_starch: true
