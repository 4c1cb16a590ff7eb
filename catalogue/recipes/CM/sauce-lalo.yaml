title: {fr: Sauce lalo, en: Lalo sauce}
aliases: [laalo, kelen-kelen, keleng keleng]
summary:
  fr: Sauce gluante de corète au poisson fumé, servie dans le Nord avec une boule de mil.
  en: A slippery jute leaf and smoked fish sauce, served in the North with a millet ball.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: regional
keeps: 2
freezes: true
starch: {side: td-boule-de-mil, dish: {fr: Sauce lalo, en: Lalo sauce}, alternatives: [td-boule-de-sorgho, cm-couscous-de-mais-nature, cm-couscous-de-riz]}
art: {vessel: calabash, plating: beside, base: ball khaki, sauce: leafy dark_green, toppings: [smoked_fish]}
ingredients:
  - 400 g jute_leaves | hachées | chopped
  - 200 g smoked_catfish
  - 1 onion
  - 1 pinch potash
  - 0.5 tsp chilli_powder optional
  - 1 tbsp vegetable_oil
  - 500 ml water
  - 340 g millet_flour for_starch
  - salt
steps:
  - fr: Faites suer l’oignon haché 3 min dans l’huile. Ajoutez l’eau, le silure fumé rincé et désarêté, le piment et du sel, et faites bouillir 8 min.
    en: Sweat the chopped onion in the oil for 3 min. Add the water, the rinsed and boned smoked catfish, the chilli and salt, and boil for 8 min.
  - fr: Ajoutez la potasse, puis la corète. Cuisez 10 min à découvert.
    en: Add the potash, then the jute leaves. Cook for 10 min with no lid.
  - fr: Pendant ce temps, incorporez peu à peu la farine de mil à une fois et demie son volume d’eau bouillante et tournez 12 min à feu doux, jusqu’à ce que la pâte se décolle de la marmite. Formez une boule à servir à côté de la sauce.
    en: Meanwhile, gradually stir the millet flour into one and a half times its volume of boiling water and stir for 12 min over low heat, until the dough pulls away from the pot. Shape it into a ball to serve beside the sauce.
    for_starch: true
  - fr: Fouettez la sauce pour la rendre bien filante.
    en: Whisk the sauce until it draws into threads.
