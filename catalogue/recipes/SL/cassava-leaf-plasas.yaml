title: {fr: Plasas de feuilles de manioc, en: Cassava leaf plasas}
aliases: [kasada lif, saki tomboi]
summary:
  fr: Le plat national, des feuilles moulues liées à l’arachide et parfumées à l’ogiri de sésame.
  en: The national dish, ground leaves bound with peanut and flavoured with sesame ogiri.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 100
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Plasas de feuilles de manioc, en: Cassava leaf plasas}, alternatives: [sl-foofoo]}
art: {vessel: enamel, plating: beside, base: rice, sauce: leafy khaki red, toppings: [meat, smoked_fish]}
ingredients:
  - 600 g cassava_leaves | moulues | ground
  - 500 g beef | en morceaux | in chunks
  - 180 g smoked_fish | sans arêtes | boned
  - 100 g peanut_paste
  - 2 tsp ogiri
  - 2 onion
  - 2 scotch_bonnet optional
  - 4 okra | râpés | grated
  - 6 tbsp palm_oil
  - 1.4 l water
  - 480 g rice for_starch
  - salt
steps:
  - fr: Mixez les oignons, les piments et l’ogiri. Faites-les bouillir 25 min avec le bœuf, l’eau et du sel.
    en: Blend the onions, Scotch bonnets and ogiri. Boil for 25 min with the beef, water and salt.
  - fr: Ajoutez les feuilles de manioc, la pâte d’arachide et l’huile de palme. Maintenez l’ébullition 45 min, sans couvercle.
    en: Add the cassava leaves, peanut paste and palm oil. Keep boiling for 45 min, with no lid.
  - fr: Mettez le poisson fumé et les gombos et baissez le feu 18 min, jusqu’à ce que l’huile flotte.
    en: Put in the smoked fish and okra and lower the heat for 18 min, until the oil floats.
  - fr: Pendant ce temps, faites bouillir le riz 16 min à l’eau salée, égouttez-le et étalez-le sur un plateau pour y verser le plasas.
    en: Meanwhile, boil the rice in salted water for 16 min, drain and spread it on a tray to take the plasas.
    for_starch: true
