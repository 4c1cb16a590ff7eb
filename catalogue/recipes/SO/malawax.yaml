title: {fr: Malawax, en: Malawax}
aliases: [malawah]
summary:
  fr: Crêpes sucrées à la cardamome, luisantes de ghee, pour les matins de week-end.
  en: Sweet cardamom pancakes, shiny with ghee, for weekend mornings.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: everyday
occasions: [iftar]
keeps: 1
freezes: true
goes_with: [so-shaah]
art: {vessel: plate, plating: pile, toppings: [round_pancake gold], finish: syrup}
ingredients:
  - 200 g wheat_flour
  - 2 egg
  - 400 ml milk
  - 3 tbsp sugar
  - 0.5 tsp cardamom | moulue | ground
  - 2 tbsp ghee
steps:
  - fr: Mixez la farine, les œufs, le lait, le sucre et la cardamome en une pâte sans grumeaux.
    en: Blend the flour, eggs, milk, sugar and cardamom to a lump-free batter.
  - fr: Étalez-en une mince couche en rond, avec le dos d’une cuillère, dans une poêle à feu moyen.
    en: Swirl a thin layer round a pan over medium heat with the back of a spoon.
  - fr: Après 1 min, faites couler un peu de ghee sur les bords, retournez et pressez 1 min pour la faire dorer.
    en: After 1 min, run a little ghee round the edge, flip and press for 1 min to freckle it.
  - fr: Pliez en quatre et tenez au chaud sous une assiette.
    en: Fold in four and keep warm under a plate.
