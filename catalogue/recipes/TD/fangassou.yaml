title: {fr: Fangassou, en: Fangassou}
aliases: [fangasou, fungasoo]
summary:
  fr: Beignets alvéolés de blé et de mil, achetés brûlants le matin pour accompagner le thé.
  en: Airy wheat and millet fritters, bought scalding in the morning to go with tea.
type: snack
meals: [breakfast]
servings: 6
minutes: 120
frequency: everyday
occasions: [iftar]
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [ring gold], finish: sugar}
ingredients:
  - 300 g wheat_flour
  - 100 g millet_flour
  - 1.5 tsp dried_yeast
  - 340 ml water | tiède | warm
  - 0.5 tsp salt
  - 3 tbsp sugar
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Fouettez à la main la farine de blé, la farine de mil, la levure, le sel et l’eau, puis laissez fermenter 1 h 30.
    en: Whip the plain flour, millet flour, yeast, salt and water with your hand, then leave to ferment for 1 h 30.
  - fr: Les doigts mouillés, prenez un peu de pâte, étirez-la en disque et percez le milieu.
    en: With wet fingers, take a little dough, stretch it into a disc and pierce the middle.
  - fr: Couchez-la dans l’huile à 180 °C et cuisez 2 min par face et par fournée.
    en: Lay it in the oil at 180 °C and cook for 2 min on each side per batch.
  - fr: Servez avec le sucre dans une assiette, pour y appuyer chaque bouchée.
    en: Serve with the sugar on a plate, to press each bite into.
