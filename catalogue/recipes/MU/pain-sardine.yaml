title: {fr: Pain sardine, en: Sardine roll}
aliases: [dipin sardinn]
summary:
  fr: Sardines écrasées à l’oignon et au piment dans un pain maison, le casse-croûte matinal de la boutique.
  en: Sardines mashed with onion and chilli in a crusty roll, the corner shop’s morning bite.
type: breakfast
meals: [breakfast, lunch]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
art: {vessel: board, plating: pile, toppings: [sandwich, small_fish, chilli green]}
ingredients:
  - 3 tin tinned_sardines
  - 1 red_onion
  - 2 green_chilli optional
  - 1 tbsp vinegar
  - 4 bread_roll
steps:
  - fr: Émincez l’oignon rouge et les piments et laissez-les 5 min dans le vinaigre.
    en: Slice the red onion and chillies and leave them in the vinegar for 5 min.
  - fr: Ajoutez les sardines égouttées et écrasez à peine.
    en: Add the drained sardines and barely crush them.
  - fr: Ôtez un peu de mie aux petits pains et remplissez-les.
    en: Pull a little crumb from the bread rolls and fill them.
