title: {fr: Ablo de maïs, en: Maize ablo}
summary:
  fr: Petits pains vapeur de maïs, doux et acidulés, spécialité d’Aného, pour accompagner poissons et sauces.
  en: Little steamed maize breads, sweet and tangy, a speciality of Aného that goes with fish and sauces.
type: side
servings: 6
minutes: 35
advance:
  hours: 5
  fr: Cuisez un tiers de la farine de maïs en bouillie dans l’eau. Une fois tiède, battez-y le reste, la farine de blé, la levure et le sucre, et laissez fermenter.
  en: Cook a third of the maize flour to a porridge in the water. Once lukewarm, beat in the rest with the wheat flour, yeast and sugar, and leave to ferment.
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
  - fr: Salez la pâte et faites-la retomber d’un tour de cuillère.
    en: Salt the batter and knock it back with a turn of the spoon.
  - fr: Garnissez un panier vapeur de ronds de feuille de bananier et posez une grosse cuillerée sur chacun.
    en: Line a steamer with rounds of banana leaf and put a large spoonful on each.
  - fr: Cuisez 20 min sous un couvercle enveloppé d’un torchon, jusqu’à ce que les pains rebondissent sous le doigt.
    en: Steam for 20 min under a lid wrapped in a tea towel, until the cakes spring back when touched.
