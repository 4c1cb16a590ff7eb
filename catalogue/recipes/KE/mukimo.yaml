title: {fr: Mukimo, en: Mukimo}
aliases: [mokimo, kienyeji]
summary:
  fr: Purée verte de pommes de terre aux feuilles de courge, semée de maïs, servie aux cérémonies kikuyu.
  en: Green mash of potatoes and pumpkin leaves, studded with maize and served at Kikuyu ceremonies.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
occasions: [ceremony]
keeps: 2
goes_with: [ke-kachumbari]
art: {vessel: plate, plating: pool, base: mash green, toppings: [chickpeas cream, avocado]}
ingredients:
  - 3 corn_cob
  - 1.1 kg potato | pelées | peeled
  - 250 g pumpkin_leaves
  - 4 spring_onion | émincés | sliced
  - 2 tbsp vegetable_oil
  - 1 avocado optional
  - salt
steps:
  - fr: Égrenez les épis de maïs et cuisez les grains 25 min à l’eau salée avec les pommes de terre.
    en: Strip the corn cobs and boil the kernels with the potatoes in salted water for 25 min.
  - fr: Pendant ce temps, effilez les feuilles de courge, ébouillantez-les 7 min et mixez-les avec très peu d’eau.
    en: Meanwhile, string the pumpkin leaves, blanch for 7 min and blend with very little water.
  - fr: Égouttez la marmite, ajoutez la purée de feuilles et pilez jusqu’à obtenir un vert uniforme, les grains restant entiers.
    en: Drain the pot, add the leaf purée and pound until evenly green, leaving the kernels whole.
  - fr: Incorporez les oignons verts frits 3 min dans l’huile, moulez en dôme et entourez de tranches d’avocat.
    en: Fold in the spring onions, fried in the oil for 3 min, shape into a dome and ring with slices of avocado.
