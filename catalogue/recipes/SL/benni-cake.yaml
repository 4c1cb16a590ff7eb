title: {fr: Benni cake, en: Benni cake}
summary:
  fr: Fines barres de sésame au caramel, vendues dans des bocaux au coin des rues.
  en: Thin bars of sesame and caramel, sold from jars on street corners.
type: dessert
servings: 10
minutes: 35
frequency: sometimes
keeps: 7
art: {vessel: board, plating: pile, toppings: [diamond tan], finish: sesame}
ingredients:
  - 220 g sesame_seeds
  - 170 g sugar
  - 0.5 lime
  - 1 pinch salt
steps:
  - fr: Dorez le sésame avec le sel 6 min à feu moyen et réservez-le au chaud.
    en: Toast the sesame with the salt over medium heat for 6 min and keep it warm.
  - fr: Laissez fondre le sucre avec le jus de citron vert, 6 min, jusqu’à la couleur du thé.
    en: Melt the sugar with the lime juice for 6 min, to the colour of tea.
  - fr: Incorporez les graines et étalez aussitôt, très mince, sur une planche mouillée, à l’aide d’une bouteille.
    en: Stir in the seeds and at once roll out very thin on a wet board, using a bottle.
  - fr: Découpez avant que la plaque ne durcisse, puis laissez refroidir 15 min.
    en: Cut before the sheet hardens, then cool for 15 min.
