title: {fr: Gâteau farine, en: Gateau farine}
summary:
  fr: Gros beignets ronds à la pâte levée, vendus dans des seaux transparents dès le matin.
  en: Big round yeast doughnuts, sold from clear buckets from early morning.
type: snack
meals: [breakfast]
servings: 6
minutes: 135
frequency: everyday
occasions: [iftar]
keeps: 1
goes_with: [sn-kinkeliba]
art: {vessel: enamel, plating: pile, toppings: [fritter caramel]}
ingredients:
  - 380 g wheat_flour
  - 80 g sugar
  - 30 g milk_powder
  - 1.5 tsp dried_yeast
  - 25 g margarine
  - 220 ml water | tiède | lukewarm
  - 750 ml vegetable_oil for_frying
  - 2 pinch salt
steps:
  - fr: Pétrissez 8 min la farine, le sucre, le lait en poudre, la levure, le sel, la margarine et l’eau. Couvrez et laissez lever 1 h 10.
    en: Knead the flour, sugar, milk powder, yeast, salt, margarine and water for 8 min. Cover and leave to rise for 1 h 10.
  - fr: Boulez des morceaux gros comme une mandarine et laissez-les lever encore 20 min sur un plateau fariné.
    en: Roll pieces the size of a tangerine into balls and let them rise again on a floured tray for 20 min.
  - fr: Faites-les frire dans l’huile à 160 °C, 8 min par fournée, en les faisant rouler, jusqu’à obtenir un brun uniforme. Ouvrez le premier pour vérifier la mie.
    en: Fry in the oil at 160 °C for 8 min per batch, rolling them over, until evenly brown. Break open the first to check the crumb.
