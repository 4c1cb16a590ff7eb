title: {fr: Menakely, en: Menakely}
summary:
  fr: Petits anneaux roux à la farine de riz, croquants dehors, achetés avec le premier café.
  en: Little russet rings made with rice flour, crisp outside, bought with the first coffee.
type: snack
meals: [breakfast]
servings: 6
minutes: 50
frequency: sometimes
keeps: 2
art: {vessel: basket, plating: pile, toppings: [ring rust]}
ingredients:
  - 200 g wheat_flour
  - 120 g rice_flour
  - 90 g brown_sugar
  - 2 tsp baking_powder
  - 1 egg
  - 120 ml water
  - 700 ml vegetable_oil for_frying
steps:
  - fr: Fouettez l’œuf, le sucre roux et l’eau, puis amalgamez la farine de blé, la farine de riz et la levure chimique. Attendez 20 min.
    en: Whisk the egg, brown sugar and water, then work in the wheat flour, rice flour and baking powder. Wait 20 min.
  - fr: Roulez des boudins gros comme le doigt et soudez-les en anneaux.
    en: Roll finger-thick ropes and join them into rings.
  - fr: Laissez-les roussir 2 min par face et par fournée dans l’huile à 170 °C et repêchez-les par le trou avec une pique.
    en: Let them redden for 2 min on each side per batch in the oil at 170 °C and hook them out by the hole with a stick.
