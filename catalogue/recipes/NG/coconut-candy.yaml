title: {fr: Bonbons de coco, en: Coconut candy}
summary:
  fr: Coco râpée prise dans le caramel, la friandise des récréations.
  en: Grated coconut caught in caramel, the sweet of school break times.
type: dessert
servings: 8
minutes: 55
frequency: sometimes
keeps: 7
art: {vessel: plate, plating: pile, toppings: [fritter caramel, coconut]}
ingredients:
  - 1 fresh_coconut
  - 180 g sugar
  - 150 ml water
steps:
  - fr: Ouvrez la noix de coco en recueillant son jus et râpez la chair en fins copeaux.
    en: Crack the coconut, catching its juice, and grate the flesh into fine shreds.
  - fr: Faites bouillir 15 min les copeaux, le jus, l’eau et le sucre, jusqu’à ce que le liquide ait presque disparu.
    en: Boil the shreds, juice, water and sugar for 15 min, until the liquid has almost gone.
  - fr: Baissez le feu et remuez sans arrêt 8 min, jusqu’à ce que la masse colle et prenne une couleur d’ambre.
    en: Lower the heat and stir constantly for 8 min, until the mass clings together and turns amber.
  - fr: Formez de petits tas à la cuillère sur du papier cuisson, sans y mettre les doigts, et laissez durcir 15 min.
    en: Spoon little mounds onto baking paper, keeping your fingers clear, and let them harden for 15 min.
