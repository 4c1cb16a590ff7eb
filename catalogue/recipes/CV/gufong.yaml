title: {fr: Gufong, en: Gufong}
aliases: [gufon, fungine, funguinho]
summary:
  fr: Doigts frits de maïs et de banane, croustillants dehors, pris avec le café du dimanche matin.
  en: Fried fingers of maize and banana, crisp outside, taken with Sunday morning coffee.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 60
frequency: sometimes
keeps: 0
art: {vessel: plate, plating: pile, toppings: [roll gold, banana]}
ingredients:
  - 400 ml water
  - 90 g sugar
  - 160 g maize_flour
  - 2 banana | mûres, écrasées | ripe, mashed
  - 150 g wheat_flour
  - 2 tsp baking_powder
  - 600 ml vegetable_oil for_frying
  - 2 pinch salt
steps:
  - fr: Faites bouillir l’eau avec le sucre et le sel, versez la farine de maïs et desséchez 4 min sur feu doux. Laissez tiédir 15 min.
    en: Boil the water with the sugar and salt, pour in the maize flour and dry it out over low heat for 4 min. Cool for 15 min.
  - fr: Pétrissez-y les bananes, la farine de blé et la levure chimique.
    en: Knead in the bananas, wheat flour and baking powder.
  - fr: Roulez des fuseaux longs comme un doigt et faites-les frire dans l’huile à 175 °C, 5 min par fournée, jusqu’à ce qu’ils soient brun doré. Égouttez bien.
    en: Roll into finger-length spindles and fry in the oil at 175 °C for 5 min per batch, until golden brown. Drain well.
