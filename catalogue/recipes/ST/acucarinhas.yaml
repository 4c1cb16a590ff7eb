title: {fr: Açucarinhas, en: Açucarinhas}
aliases: [açucarinha de coco]
summary:
  fr: Palets de coco au sucre brun, vendus sur des plateaux à la porte des écoles de São Tomé.
  en: Discs of coconut and brown sugar, sold from trays at school doors in São Tomé.
type: dessert
servings: 10
minutes: 70
frequency: sometimes
keeps: 7
art: {vessel: leaf, plating: pile, toppings: [patty caramel, coconut]}
ingredients:
  - 1 fresh_coconut
  - 250 g brown_sugar
  - 1 lime | pour le zeste | for the zest
  - 120 ml water
  - 1 banana_leaf
steps:
  - fr: Ouvrez la noix de coco et râpez finement sa chair.
    en: Open the coconut and grate its flesh finely.
  - fr: Faites bouillir le sucre roux et l’eau 6 min, ajoutez le coco et le zeste de citron vert, et tournez 15 min, jusqu’à voir le fond de la casserole.
    en: Boil the brown sugar and water for 6 min, add the coconut and lime zest, and stir for 15 min, until the bottom of the pan shows.
  - fr: Déposez des cuillerées sur la feuille de bananier, aplatissez-les avec le dos de la cuillère et laissez figer 30 min.
    en: Drop spoonfuls on the banana leaf, flatten with the back of the spoon and leave to set for 30 min.
