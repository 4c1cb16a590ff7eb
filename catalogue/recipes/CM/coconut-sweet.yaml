title: {fr: Caramel de coco, en: Coconut sweet}
aliases: [coco caramélisé]
summary:
  fr: Copeaux de coco frais caramélisés jusqu’à devenir croquants, la friandise des sorties d’école.
  en: Shreds of fresh coconut caramelised until crunchy, the treat at the school gate.
type: snack
servings: 8
minutes: 65
frequency: sometimes
keeps: 7
same_as: ci-coco-grille
art: {vessel: calabash, plating: pile, toppings: [chips caramel, coconut]}
ingredients:
  - 1 fresh_coconut
  - 130 g sugar
  - 80 ml water
steps:
  - fr: Cassez la noix de coco, détachez la chair et râpez-la en gros copeaux.
    en: Crack the coconut, prise out the flesh and grate it into coarse shreds.
  - fr: Faites-la cuire avec le sucre et l’eau 12 min à feu moyen, jusqu’à ce que la poêle soit sèche.
    en: Cook it with the sugar and water for 12 min over medium heat, until the pan is dry.
  - fr: Remuez encore 15 min à petit feu, jusqu’à obtenir une couleur ambrée.
    en: Stir for another 15 min over a low flame, until amber.
  - fr: Éparpillez sur du papier cuisson. Les copeaux deviennent cassants en refroidissant.
    en: Scatter over baking paper. The shreds turn brittle as they cool.
