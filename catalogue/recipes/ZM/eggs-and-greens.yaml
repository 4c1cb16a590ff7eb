title: {fr: "Œufs frits, feuilles et nshima", en: "Fried eggs, greens and nshima"}
aliases: [repu]
summary:
  fr: Œufs frits baignés de tomate et feuilles de colza sautées, le déjeuner quand il n’y a ni viande ni poisson.
  en: Fried eggs bathed in tomato with sautéed rape greens, lunch when there is neither meat nor fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 0
starch: {side: zm-nshima, dish: {fr: Œufs frits et feuilles, en: Fried eggs and greens}, alternatives: [tz-wali-mweupe]}
art: {vessel: enamel, plating: beside, base: ball, sauce: chunky red, toppings: [poached_egg, leaves]}
ingredients:
  - 4 tbsp vegetable_oil
  - 6 egg
  - 1 onion | haché | chopped
  - 4 tomato | hachées | chopped
  - 350 g kale | ciselé, à défaut de feuilles de colza | shredded, in place of rape
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Faites frire les œufs dans la moitié de l’huile, 2 min par face, jusqu’à ce que le jaune soit pris, et sortez-les.
    en: Fry the eggs in half the oil for 2 min a side, until the yolks are set, and lift them out.
  - fr: Cuisez à leur place l’oignon et les tomates 10 min avec du sel, puis recouchez les œufs dans cette sauce.
    en: Cook the onion and tomatoes in their place for 10 min with salt, then lay the eggs back in this gravy.
  - fr: Pendant ce temps, faites une bouillie légère avec l’eau et une part de la farine de maïs ; au bout de 10 min, battez-y le reste pour obtenir le nshima.
    en: Meanwhile, make a light porridge with the water and part of the maize flour; after 10 min, beat in the rest to make the nshima.
    for_starch: true
  - fr: Dans une autre poêle, faites sauter le chou kale 5 min dans le reste d’huile, salez et servez à côté.
    en: In another pan, toss the kale in the remaining oil for 5 min, add salt and serve alongside.
