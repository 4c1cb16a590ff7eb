title: {fr: Samsa, en: Samsa}
aliases: [صمصة]
summary:
  fr: Triangles croquants aux noisettes et au sésame, passés au sirop et à la pistache pour les veillées du ramadan.
  en: Crunchy hazelnut and sesame triangles, dipped in syrup and pistachio for Ramadan nights.
type: dessert
servings: 8
minutes: 65
frequency: sometimes
occasions: [iftar, eid_fitr]
keeps: 7
goes_with: [tn-the-pignons]
art: {vessel: plate, plating: pile, toppings: [triangle gold, almond green], finish: syrup}
ingredients:
  - 8 brick_pastry
  - 150 g hazelnuts | grillées | roasted
  - 60 g sesame_seeds | grillées | toasted
  - 220 g sugar
  - 150 ml water
  - 0.5 lemon
  - 1 tbsp rose_water
  - 45 g butter | fondu | melted
  - 25 g pistachios optional | moulues | ground
steps:
  - fr: Cuisez le sucre, l’eau et le jus de citron 10 min, ajoutez l’eau de rose et laissez refroidir ce sirop.
    en: Cook the sugar, water and lemon juice for 10 min, add the rose water and let this syrup cool.
  - fr: Broyez noisettes et sésame et agglomérez-les avec un peu de sirop.
    en: Grind the hazelnuts and sesame and clump them together with a little syrup.
  - fr: Beurrez des bandes de brick, pliez-les en triangles autour de la farce et dorez 15 min au four préchauffé à 180 °C.
    en: Butter strips of brick pastry, fold into triangles around the filling and bake in a preheated oven at 180 °C for 15 min until golden.
  - fr: Plongez-les chauds dans le sirop, égouttez et trempez les pointes dans les pistaches.
    en: Dunk them hot in the syrup, drain and dip the corners in the pistachios.
