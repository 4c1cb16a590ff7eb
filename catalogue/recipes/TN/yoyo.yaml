title: {fr: Yoyos, en: Yoyo doughnuts}
aliases: [youyou, يويو]
summary:
  fr: Petits anneaux à l’orange, frits et glacés de sirop, vendus chez tous les pâtissiers pour le goûter.
  en: Small orange-scented rings, fried and glazed with syrup, sold by every pastry shop at teatime.
type: dessert
servings: 8
minutes: 75
frequency: sometimes
keeps: 4
goes_with: [tn-the-pignons]
art: {vessel: enamel, plating: pile, toppings: [ring brown], finish: syrup}
ingredients:
  - 300 g wheat_flour
  - 2 egg
  - 1 orange
  - 40 g butter | fondu | melted
  - 230 g sugar
  - 1 sachet baking_powder
  - 150 ml water
  - 0.5 lemon
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Battez les œufs avec le beurre, un peu du sucre, le zeste de l’orange et la moitié de son jus. Ajoutez farine et levure chimique et laissez reposer 25 min.
    en: Beat the eggs with the butter, a little of the sugar, the orange zest and half its juice. Add the flour and baking powder and rest for 25 min.
  - fr: Pendant ce temps, préparez un sirop en faisant bouillir 10 min le reste du sucre, l’eau et le jus de citron.
    en: Meanwhile, make a syrup by boiling the remaining sugar, the water and lemon juice for 10 min.
  - fr: Abaissez la pâte à l’épaisseur du petit doigt, découpez des ronds au verre et évidez leur centre.
    en: Roll the dough as thick as your little finger, cut rounds with a glass and punch out the centres.
  - fr: Faites-les gonfler 5 min par fournée dans l’huile à 160 °C en les retournant, puis baignez-les 2 min dans le sirop.
    en: Let them swell in the oil at 160 °C for 5 min per batch, turning, then bathe in the syrup for 2 min.
