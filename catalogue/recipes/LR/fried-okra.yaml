title: {fr: Gombo frit, en: Liberian fried okra}
summary:
  fr: Gombo poêlé jusqu’à ne plus filer, avec des crevettes, un plat de semaine sur du riz.
  en: Okra fried until it is no longer slimy, with prawns, a weekday dish over rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Gombo frit, en: Liberian fried okra}, alternatives: [sl-bulgur]}
art: {vessel: skillet, plating: beside, base: rice, sauce: okra dark_green, toppings: [prawn, chilli]}
ingredients:
  - 500 g okra | en rondelles | sliced
  - 350 g prawns | décortiquées | peeled
  - 1 onion | émincé | sliced
  - 1 scotch_bonnet optional | haché | chopped
  - 4 tbsp vegetable_oil
  - 300 g rice for_starch
  - salt
steps:
  - fr: Étalez les gombos dans l’huile bien chaude et faites-les frire 15 min, en remuant peu, jusqu’à ce que les fils disparaissent.
    en: Spread the okra in the hot oil and fry for 15 min, stirring little, until the threads disappear.
  - fr: Pendant ce temps, laissez le riz cuire 15 min dans de l’eau bouillante salée.
    en: Meanwhile, let the rice cook for 15 min in boiling salted water.
    for_starch: true
  - fr: Ajoutez aux gombos l’oignon, le piment, les crevettes et du sel et faites sauter 6 min, sans mouiller.
    en: Add the onion, Scotch bonnet, prawns and salt to the okra and toss for 6 min, adding no liquid.
  - fr: Égouttez le riz et servez les gombos dessus.
    en: Drain the rice and serve the okra on top.
    for_starch: true
