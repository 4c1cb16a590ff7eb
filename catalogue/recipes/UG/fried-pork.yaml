title: {fr: Porc frit au manioc, en: Fried pork with cassava}
aliases: [pork joint, embizzi]
summary:
  fr: Porc rissolé dans sa graisse, servi sur un plateau commun dans les gargotes du vendredi soir.
  en: Pork fried in its own fat, served on a shared tray at Friday-night pork joints.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
festive: true
frequency: sometimes
keeps: 2
goes_with: [ke-kachumbari]
starch: {side: cm-manioc-bouilli, dish: {fr: Porc frit, en: Fried pork}, alternatives: [ug-matooke-nature, ug-posho]}
art: {vessel: enamel, plating: beside, base: tubers, toppings: [meat caramel, cabbage, tomato]}
ingredients:
  - 750 g pork | entrelardé, en cubes | marbled, cubed
  - 200 ml water
  - 800 g cassava for_starch
  - 2 onion | émincés | sliced
  - 15 g ginger | râpé | grated
  - 3 tomato | en quartiers | in wedges
  - 150 g cabbage | émincé | shredded
  - salt
steps:
  - fr: Mettez le porc, l’eau et du sel dans un wok, couvrez et cuisez 25 min à feu moyen, puis laissez-le frire à découvert 12 min dans la graisse rendue, jusqu’à ce qu’il soit doré et cuit à cœur.
    en: Cook the pork, water and salt in a covered wok over medium heat for 25 min, then let it fry uncovered in the rendered fat for 12 min, until browned and cooked through.
  - fr: Pendant ce temps, faites bouillir 30 min le manioc pelé et débarrassé de son cœur, jusqu’à ce qu’il s’ouvre. Égouttez-le.
    en: Meanwhile, boil the peeled and cored cassava for 30 min, until it splits open. Drain it.
    for_starch: true
  - fr: Ajoutez à la viande les oignons, le gingembre et les tomates, et faites sauter 7 min.
    en: Add the onions, ginger and tomatoes to the meat and toss for 7 min.
  - fr: Versez sur un plateau, à côté du chou cru.
    en: Tip onto a tray, beside the raw cabbage.
