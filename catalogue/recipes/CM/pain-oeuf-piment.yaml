title: {fr: Œufs durs au piment, en: Boiled eggs with pepper}
aliases: [œuf-piment, pain-œuf]
summary:
  fr: Œufs fendus et garnis de piment frit, que les vendeurs ambulants portent en plateaux dans les gares routières.
  en: Eggs slit and filled with fried chilli, carried on trays by hawkers at the motor parks.
type: snack
meals: [breakfast]
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
art: {vessel: enamel, plating: pile, sauce: smooth red, toppings: [egg, bread_slice]}
ingredients:
  - 6 egg
  - 1 scotch_bonnet
  - 1 tomato
  - 2 clove garlic
  - 1 tbsp vegetable_oil
  - 1 baguette
  - salt
steps:
  - fr: Plongez les œufs 10 min dans l’eau bouillante, puis dans l’eau froide.
    en: Lower the eggs into boiling water for 10 min, then into cold water.
  - fr: Pendant ce temps, écrasez le piment épépiné, la tomate et l’ail avec du sel, et faites frire 6 min dans l’huile.
    en: Meanwhile, crush the deseeded Scotch bonnet, tomato and garlic with salt, and fry in the oil for 6 min.
  - fr: Écalez les œufs, fendez-les sans les séparer et glissez une pointe de sauce dans l’entaille. Mangez avec un bout de baguette.
    en: Shell the eggs, slit them without cutting through and dab sauce into the cut. Eat with a piece of baguette.
