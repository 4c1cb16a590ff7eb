title: {fr: Kala et sauce piment, en: Kala with pepper sauce}
summary:
  fr: Beignets à peine sucrés que l’on trempe dans un piment frit, le matin sur le chemin de l’école.
  en: Barely sweet dough balls dipped in fried pepper, on the way to school in the morning.
type: snack
meals: [breakfast]
servings: 6
minutes: 100
frequency: everyday
keeps: 0
art: {vessel: enamel, plating: pile, sauce: minced rust, toppings: [fritter gold]}
ingredients:
  - 340 g wheat_flour
  - 35 g sugar
  - 2 tsp dried_yeast
  - 290 ml water | tiède | lukewarm
  - 700 ml vegetable_oil for_frying
  - 2 scotch_bonnet
  - 2 onion
  - 30 g smoked_fish | sans arêtes | bones removed
  - 1 tsp salt
steps:
  - fr: Remuez la farine, le sucre, la levure, la moitié du sel et l’eau, et laissez cette pâte molle monter 1 h 10.
    en: Stir together the flour, sugar, yeast, half the salt and the water, and let this slack dough rise for 1 h 10.
  - fr: Pendant ce temps, pilez piments, oignons, poisson fumé et sel restant, et faites frire 15 min dans un peu de l’huile.
    en: Meanwhile, pound the Scotch bonnets, onions, smoked fish and remaining salt, and fry in a little of the oil for 15 min.
  - fr: Détachez des boules de pâte dans le bain d’huile à 175 °C et dorez-les 5 min par fournée. Égouttez bien.
    en: Pinch balls of dough into the deep oil at 175 °C and brown for 5 min per batch. Drain well.
  - fr: Ouvrez-les et trempez-les à peine dans la sauce, qui est très piquante.
    en: Tear them open and dip them lightly in the sauce, which is very hot.
