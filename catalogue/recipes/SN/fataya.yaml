title: {fr: Fataya à la viande, en: Beef fataya}
aliases: [fatayas]
summary:
  fr: Chaussons de pâte levée au bœuf poivré, venus du Liban et vendus partout à l’heure du goûter.
  en: Yeast-dough pockets of peppery beef, brought from Lebanon and sold everywhere in the late afternoon.
type: snack
servings: 6
minutes: 115
frequency: sometimes
occasions: [iftar, ceremony]
keeps: 1
freezes: true
goes_with: [sn-sauce-kaani, sn-sauce-oignon]
art: {vessel: basket, plating: pile, toppings: [triangle gold, chilli]}
ingredients:
  - 350 g wheat_flour
  - 1 tsp dried_yeast
  - 200 ml water | tiède | lukewarm
  - 300 g minced_beef
  - 2 onion | hachés | chopped
  - 2 clove garlic | haché | chopped
  - 1 tsp black_pepper
  - 2 tsp mustard
  - 700 ml vegetable_oil for_frying
  - 1 tsp salt | pour la pâte | for the dough
  - 0.5 tsp salt | pour la farce | for the filling
steps:
  - fr: Travaillez la farine, la levure, l’eau, du sel et un filet d’huile 8 min. Faites lever 1 h sous un linge.
    en: Work the flour, yeast, water, salt and a trickle of the oil for 8 min. Leave to rise under a cloth for 1 h.
  - fr: Pendant ce temps, faites revenir le bœuf haché 12 min avec les oignons et l’ail, jusqu’à évaporation du jus. Relevez de poivre, de moutarde et de sel, puis laissez refroidir.
    en: Meanwhile, fry the minced beef with the onions and garlic for 12 min, until the juices have gone. Season with the pepper, mustard and salt, then leave to cool.
  - fr: Étalez des ronds de pâte grands comme la paume, posez la farce froide au milieu et rabattez les bords en triangle en pinçant fort.
    en: Roll out palm-sized rounds, put the cold filling in the middle and fold the edges into a triangle, pinching hard.
  - fr: Dorez les fatayas dans l’huile à 170 °C, 3 min de chaque côté par fournée, et égouttez-les debout.
    en: Fry the fatayas in the oil at 170 °C for 3 min a side per batch and drain them upright.
