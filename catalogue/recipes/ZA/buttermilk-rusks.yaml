title: {fr: Rusks au lait fermenté, en: Buttermilk rusks}
aliases: [karringmelkbeskuit, beskuit]
summary:
  fr: Gros biscuits longuement séchés au four, à tremper dans la première tasse du matin.
  en: Chunky rusks dried slowly in the oven, for dunking in the first cup of the morning.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 310
frequency: sometimes
keeps: 7
goes_with: [za-rooibos]
art: {vessel: basket, plating: pile, toppings: [square tan]}
ingredients:
  - 500 g wheat_flour
  - 4 tsp baking_powder
  - 110 g sugar
  - 120 g butter | fondu | melted
  - 250 ml buttermilk
  - 1 egg
  - 2 tsp aniseed
  - 0.5 tsp salt
steps:
  - fr: Mélangez la farine, la levure chimique, le sucre, l’anis et le sel. Ajoutez le beurre, le lait fermenté et l’œuf battus ensemble.
    en: Mix the flour, baking powder, sugar, aniseed and salt. Add the butter, buttermilk and egg, beaten together.
  - fr: Roulez des boules, serrez-les dans un moule à cake et cuisez 45 min au four préchauffé à 180 °C.
    en: Roll into balls, crowd them into a loaf tin and bake in a preheated oven at 180 °C for 45 min.
  - fr: Laissez tiédir 20 min, puis rompez en gros bâtonnets.
    en: Cool for 20 min, then break into thick fingers.
  - fr: Séchez-les 3 h 45 sur une grille à 100 °C, porte entrebâillée, jusqu’à ce qu’ils soient durs à cœur. Ils se gardent des semaines en boîte.
    en: Dry them on a rack at 100 °C for 3 h 45, door propped open, until hard right through. They keep for weeks in a tin.
