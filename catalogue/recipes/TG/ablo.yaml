title: {fr: Ablo de maïs, en: Maize ablo}
summary:
  fr: Petits pains vapeur de maïs, doux et acidulés, spécialité d’Aného, pour accompagner poissons et sauces.
  en: Little steamed maize breads, sweet and tangy, a speciality of Aného that goes with fish and sauces.
type: side
servings: 6
minutes: 250
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: leaf, plating: pile, toppings: [bun cream]}
ingredients:
  - 300 g maize_flour | blanche | white
  - 80 g wheat_flour
  - 1 tsp dried_yeast
  - 30 g sugar
  - 550 ml water
  - 1 banana_leaf
  - 0.5 tsp salt
steps:
  - fr: Délayez un tiers de la farine de maïs dans l’eau et remuez 5 min sur le feu pour en faire une bouillie. Laissez-la tiédir 20 min.
    en: Mix a third of the maize flour into the water and stir over the heat for 5 min to make a porridge. Let it cool to lukewarm for 20 min.
  - fr: Battez-y le reste de farine de maïs, la farine de blé, la levure et le sucre. Couvrez et laissez fermenter 3 h au chaud.
    en: Beat in the remaining maize flour, the wheat flour, yeast and sugar. Cover and leave to ferment somewhere warm for 3 h.
  - fr: Salez la pâte et faites-la retomber d’un tour de cuillère.
    en: Salt the batter and knock it back with a turn of the spoon.
  - fr: Garnissez un panier vapeur de ronds de feuille de bananier et posez une grosse cuillerée sur chacun.
    en: Line a steamer with rounds of banana leaf and put a large spoonful on each.
  - fr: Cuisez 20 min sous un couvercle enveloppé d’un torchon, jusqu’à ce que les pains rebondissent sous le doigt.
    en: Steam for 20 min under a lid wrapped in a tea towel, until the cakes spring back when touched.
