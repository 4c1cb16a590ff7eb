title: {fr: Gombo au sésame, en: Okra with sesame}
aliases: [sauce gombo au sésame]
summary:
  fr: Sauce gluante de gombo à la pâte de sésame grillé, ici sans viande ni poisson, servie avec une boule de sorgho.
  en: A slippery okra sauce with toasted sesame paste, here without meat or fish, served with a sorghum ball.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
freezes: true
starch: {side: td-boule-de-sorgho, dish: {fr: Gombo au sésame, en: Okra with sesame}, alternatives: [cf-gozo, td-boule-de-mil]}
art: {vessel: calabash, plating: beside, base: ball tan, sauce: okra khaki, toppings: [okra], finish: sesame}
ingredients:
  - 450 g okra
  - 100 g sesame_seeds
  - 1 onion
  - 1 bird_chilli optional
  - 600 ml water
  - 320 g sorghum_flour for_starch
  - salt
steps:
  - fr: Grillez le sésame 4 min, jusqu’à ce qu’il saute, et écrasez-le en pâte avec le piment.
    en: Toast the sesame for 4 min, until it pops, and grind it to a paste with the chilli.
  - fr: Faites bouillir l’eau avec l’oignon haché, ajoutez les gombos en fines rondelles et cuisez 8 min.
    en: Boil the water with the chopped onion, add the thinly sliced okra and cook for 8 min.
  - fr: Incorporez la pâte de sésame, salez et laissez frémir 12 min.
    en: Stir in the sesame paste, season and simmer for 12 min.
  - fr: Pendant ce temps, tournez la farine de sorgho 12 min dans une fois et demie son volume d’eau bouillante, et servez cette boule avec la sauce.
    en: Meanwhile, stir the sorghum flour for 12 min in one and a half times its volume of boiling water, and serve this ball with the sauce.
    for_starch: true
