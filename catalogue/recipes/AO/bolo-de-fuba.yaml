title: {fr: Bolo de fubá, en: Bolo de fubá}
aliases: [bolo de milho]
summary:
  fr: Gâteau simple à la farine de maïs, coupé en tranches pour le café du matin.
  en: A plain maize flour cake, sliced for the morning coffee.
type: snack
meals: [breakfast]
servings: 10
minutes: 60
frequency: sometimes
keeps: 4
freezes: true
art: {vessel: plate, plating: pool, base: cake yellow}
ingredients:
  - 220 g maize_flour
  - 130 g wheat_flour
  - 170 g sugar
  - 3 egg
  - 250 ml milk | chaud | hot
  - 100 ml vegetable_oil
  - 1 sachet baking_powder
steps:
  - fr: Versez le lait chaud sur la farine de maïs et laissez-la s’attendrir 10 min.
    en: Pour the hot milk over the maize flour and let it soften for 10 min.
  - fr: Battez-y les œufs, le sucre et l’huile, puis la farine de blé et la levure chimique.
    en: Beat in the eggs, sugar and oil, then the plain flour and baking powder.
  - fr: Cuisez 38 min au four préchauffé à 180 °C dans un moule en couronne graissé, jusqu’à ce que le dessus craquelle et rebondisse sous le doigt.
    en: Bake for 38 min in a preheated oven at 180 °C, in a greased ring tin, until the top cracks and springs back.
