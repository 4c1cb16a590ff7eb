title: {fr: Mosbolletjies, en: Mosbolletjies}
summary:
  fr: Brioche filante à l’anis des vendanges du Cap, ici au jus de raisin et à la levure plutôt qu’au moût en fermentation.
  en: The Cape’s feathery aniseed loaf of the grape harvest, here with grape juice and yeast in place of fermenting must.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 190
frequency: rare
keeps: 3
freezes: true
art: {vessel: basket, plating: pile, toppings: [bun caramel, butter], finish: syrup}
ingredients:
  - 500 g wheat_flour
  - 320 g grapes | blancs | white
  - 120 ml milk
  - 60 g butter
  - 70 g sugar
  - 1 sachet dried_yeast
  - 1 tbsp aniseed
  - 1 tsp salt
steps:
  - fr: Mixez le raisin et filtrez son jus. Tiédissez-le avec le lait, le beurre et presque tout le sucre.
    en: Blend the grapes and strain their juice. Warm it with the milk, butter and nearly all the sugar.
  - fr: Pétrissez 12 min avec la farine, la levure, l’anis et le sel, puis laissez lever 1 h 20.
    en: Knead for 12 min with the flour, yeast, aniseed and salt, then leave to rise for 1 h 20.
  - fr: Façonnez des boules bien tendues, serrez-les debout dans un moule à pain et laissez-les monter 45 min.
    en: Shape taut balls, pack them upright in a loaf tin and let them rise for 45 min.
  - fr: Cuisez 35 min au four préchauffé à 180 °C et lustrez avec le reste du sucre fondu dans un peu d’eau. Rompez au lieu de trancher.
    en: Bake in a preheated oven at 180 °C for 35 min and glaze with the remaining sugar melted in a little water. Tear rather than slice.
