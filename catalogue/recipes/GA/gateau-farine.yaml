title: {fr: Gâteaux farine, en: Gâteaux farine}
aliases: [beignets gabonais]
summary:
  fr: Gros beignets au lait et à la muscade, que les Gabonais appellent gâteaux et achètent au réveil.
  en: Big milk and nutmeg doughnuts, which the Gabonese call cakes and buy first thing.
type: snack
meals: [breakfast]
servings: 6
minutes: 130
frequency: everyday
keeps: 1
art: {vessel: basket, plating: pile, toppings: [bun caramel], finish: sugar}
ingredients:
  - 420 g wheat_flour
  - 80 g sugar
  - 150 ml evaporated_milk
  - 200 ml water | tiède | warm
  - 1 sachet dried_yeast
  - 0.5 tsp nutmeg
  - 1 l vegetable_oil for_frying
steps:
  - fr: Mélangez le lait concentré non sucré, l’eau, la levure, la muscade et les trois quarts du sucre.
    en: Combine the evaporated milk, water, yeast, nutmeg and three quarters of the sugar.
  - fr: Ajoutez la farine, travaillez 5 min cette pâte épaisse et collante, puis laissez-la lever 1 h 30 au chaud.
    en: Add the flour, work this thick, sticky batter for 5 min, then let it rise somewhere warm for 1 h 30.
  - fr: Détachez de grosses boules et cuisez-les 8 min par fournée dans l’huile à 160 °C, en les arrosant, pour que le centre cuise avant que la croûte ne fonce.
    en: Pull off large balls and cook for 8 min per batch in the oil at 160 °C, basting, so that the centre cooks before the crust darkens.
  - fr: Égouttez et saupoudrez du sucre restant.
    en: Drain and sprinkle with the sugar that is left.
