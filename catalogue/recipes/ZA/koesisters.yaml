title: {fr: Koesisters, en: Cape Malay koesisters}
summary:
  fr: Beignets ovales aux épices, passés au sirop et à la noix de coco, le rituel du dimanche matin au Cap.
  en: Spiced oval doughnuts dipped in syrup and coconut, Cape Town’s Sunday morning ritual.
type: snack
meals: [breakfast]
servings: 8
minutes: 170
frequency: regional
keeps: 1
art: {vessel: plate, plating: pile, toppings: [fritter brown, coconut], finish: sugar}
ingredients:
  - 400 g wheat_flour
  - 1 potato
  - 1 sachet dried_yeast
  - 220 ml milk | tiède | lukewarm
  - 30 g butter
  - 2 tsp cinnamon
  - 2 tsp ground_ginger
  - 2 tsp aniseed
  - 1 tsp cardamom | moulue | ground
  - 240 g sugar
  - 50 g desiccated_coconut
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Cuisez la pomme de terre 15 min à l’eau et écrasez-la avec le beurre.
    en: Boil the potato for 15 min and mash it with the butter.
  - fr: Pétrissez-la avec la farine, la levure, le lait, la cannelle, le gingembre, l’anis, la cardamome et le quart du sucre. Laissez lever 1 h 30.
    en: Knead it with the flour, yeast, milk, cinnamon, ginger, aniseed, cardamom and a quarter of the sugar. Leave to rise for 1 h 30.
  - fr: Formez de petits ovales, attendez 15 min et faites-les frire 5 min par fournée dans l’huile à 170 °C, bien bruns. Égouttez bien.
    en: Shape small ovals, wait 15 min and fry them in the oil at 170 °C for 5 min per batch, until deep brown. Drain well.
  - fr: Faites bouillir le reste du sucre 6 min avec son volume d’eau. Retournez-y les beignets 1 min et couvrez-les de noix de coco râpée.
    en: Boil the remaining sugar with its own volume of water for 6 min. Turn the doughnuts in it for 1 min and sprinkle with the desiccated coconut.
