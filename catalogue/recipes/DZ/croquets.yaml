title: {fr: Croquets, en: Croquets}
aliases: [kroki, croquets algériens, كروكي]
summary:
  fr: Biscuits secs aux raisins, tranchés en biais, gardés en boîte pour le petit-déjeuner.
  en: Dry raisin biscuits cut on the slant and kept in a tin for breakfast.
type: snack
meals: [breakfast]
servings: 10
minutes: 50
frequency: everyday
keeps: 7
freezes: true
art: {vessel: board, plating: pile, toppings: [bread_slice gold, raisin]}
ingredients:
  - 450 g wheat_flour
  - 4 egg
  - 140 g sugar
  - 120 ml vegetable_oil
  - 1 sachet baking_powder
  - 1 sachet vanilla_sugar
  - 80 g raisins
steps:
  - fr: Fouettez les trois quarts des œufs avec le sucre, le sucre vanillé et l’huile.
    en: Whisk three quarters of the eggs with the sugar, vanilla sugar and oil.
  - fr: Ajoutez raisins secs, levure chimique et farine pour obtenir une pâte tendre. Allongez-la en boudins larges de 5 cm sur une plaque.
    en: Add the raisins, baking powder and flour to make a soft dough. Shape it into logs 5 cm wide on a tray.
  - fr: Dorez avec l’œuf restant, rayez à la fourchette et enfournez 22 min à 180 °C (four préchauffé).
    en: Glaze with the remaining egg, ridge with a fork and bake in a preheated oven at 180 °C for 22 min.
  - fr: Tranchez en biais à chaud et faites sécher les tranches 7 min au four.
    en: Slice diagonally while hot and dry the slices in the oven for 7 min.
