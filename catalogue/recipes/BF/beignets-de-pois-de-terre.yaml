title: {fr: Beignets de pois de terre, en: Bambara bean fritters}
summary:
  fr: Les beignets des marchés de village, denses et dorés, frits au beurre de karité.
  en: The fritters of village markets, dense and golden, fried in shea butter.
type: snack
meals: [breakfast]
servings: 6
minutes: 70
frequency: regional
keeps: 0
advance:
  hours: 12
  fr: Mettez les pois de terre à tremper, largement couverts d’eau.
  en: Put the Bambara beans to soak, well covered with water.
art: {vessel: basket, plating: pile, toppings: [patty caramel], finish: spice}
ingredients:
  - 250 g bambara_beans
  - 80 g cowpea_flour
  - 120 ml water
  - 1 pinch potash
  - 1 tsp salt
  - 400 g shea_butter for_frying | alimentaire | food grade
steps:
  - fr: Changez l’eau des pois de terre et faites-les bouillir 35 min, dont 10 min à gros bouillons. Égouttez.
    en: Change the water and boil the Bambara beans for 35 min, 10 min of it at a rolling boil. Drain.
  - fr: Broyez-les avec l’eau mesurée, la potasse et le sel, puis fouettez avec la farine de niébé en une pâte qui tient à la cuillère.
    en: Grind with the measured water, potash and salt, then whisk with the bean flour to a batter that holds on a spoon.
  - fr: Chauffez le beurre de karité à 175 °C et faites-y frire des cuillerées aplaties 5 min par fournée, en les retournant, jusqu’à ce qu’elles soient bien dorées. Égouttez.
    en: Heat the shea butter to 175 °C and fry flattened spoonfuls for 5 min per batch, turning them, until golden brown. Drain.
