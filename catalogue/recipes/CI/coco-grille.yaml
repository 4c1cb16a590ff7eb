title: {fr: Coco grillé, en: Caramelised coconut}
aliases: [coco râpé caramélisé]
summary:
  fr: Noix de coco râpée et caramélisée, vendue en petits tas pour le goûter.
  en: Grated, caramelised coconut, sold in little heaps as an afternoon treat.
type: dessert
servings: 8
minutes: 45
frequency: sometimes
keeps: 7
art: {vessel: leaf, plating: pile, toppings: [biscuit caramel, coconut]}
ingredients:
  - 1 fresh_coconut
  - 140 g sugar
  - 3 tbsp water
steps:
  - fr: Cassez la noix de coco, détachez la chair et râpez-la en gros filaments.
    en: Crack the coconut, free the flesh and grate it into coarse shreds.
  - fr: Séchez-les 8 min dans une large poêle à feu moyen, puis ajoutez le sucre et l’eau.
    en: Dry them in a wide pan over medium heat for 8 min, then add the sugar and water.
  - fr: Remuez encore 12 min, jusqu’à obtenir une couleur ambrée.
    en: Stir for another 12 min, until amber.
  - fr: Déposez à la cuillère de petits tas sur du papier cuisson et laissez prendre.
    en: Spoon small heaps onto baking paper and leave to set.
