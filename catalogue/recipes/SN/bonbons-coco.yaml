title: {fr: Bonbons coco, en: Coconut toffees}
aliases: [coco sucré]
summary:
  fr: Petits tas de coco frais caramélisé, vendus dans des bocaux à la porte des maisons.
  en: Little heaps of caramelised fresh coconut, sold from jars on doorsteps.
type: dessert
servings: 8
minutes: 50
frequency: sometimes
keeps: 7
art: {vessel: enamel, plating: pile, toppings: [square caramel, coconut]}
ingredients:
  - 0.5 fresh_coconut
  - 160 g sugar
  - 80 ml water
  - 1 pinch nutmeg
steps:
  - fr: Détachez la chair de la noix de coco et râpez-la à gros trous.
    en: Prise out the coconut flesh and grate it coarsely.
  - fr: Cuisez-la avec le sucre, l’eau et la muscade 20 min à feu moyen, en remuant, jusqu’à ce que la masse soit ambrée et quitte les parois.
    en: Cook it with the sugar, water and nutmeg over medium heat for 20 min, stirring, until amber and leaving the sides of the pan.
  - fr: À l’aide de cuillères, car le caramel est brûlant, déposez de petits tas sur du papier cuisson. Laissez durcir 20 min.
    en: Using spoons, as the caramel is scalding hot, drop small heaps onto baking paper. Leave to harden for 20 min.
