title: {fr: Beignets de maïs, en: Corn and banana fritters}
aliases: [beignets maïs-banane, accra corn]
summary:
  fr: Beignets denses et granuleux de maïs et de banane, frits tôt le matin au bord des rues.
  en: Dense, gritty maize and banana fritters, fried early in the morning at the roadside.
type: snack
meals: [breakfast]
servings: 6
minutes: 95
frequency: sometimes
keeps: 1
goes_with: [cm-bouillie-de-mais]
art: {vessel: enamel, plating: pile, toppings: [fritter caramel]}
ingredients:
  - 280 g maize_flour
  - 90 g wheat_flour
  - 4 banana | à peau noire | black-skinned
  - 2 tbsp sugar
  - 1 tsp dried_yeast
  - 100 ml water | tiède | warm
  - 1 pinch salt
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Réduisez les bananes en purée avec le sucre et le sel, et ajoutez la levure dissoute dans l’eau.
    en: Mash the bananas with the sugar and salt, and add the yeast dissolved in the water.
  - fr: Incorporez la farine de maïs et la farine de blé. La pâte doit tenir dans une cuillère. Laissez reposer 1 h à couvert.
    en: Stir in the maize flour and plain flour. The batter should hold on a spoon. Rest it, covered, for 1 h.
  - fr: Poussez des cuillerées de pâte dans l’huile à 170 °C et retournez-les pendant 6 min par fournée, jusqu’à obtenir un brun soutenu.
    en: Push spoonfuls of batter into the oil at 170 °C and turn them for 6 min per batch, until deep brown.
  - fr: Ouvrez un beignet pour vérifier que le cœur est sec, puis égouttez la fournée.
    en: Break one open to check that the middle is dry, then drain the batch.
