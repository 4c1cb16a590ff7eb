title: {fr: Bolo de ginguba, en: Bolo de ginguba}
aliases: [bolo de jinguba]
summary:
  fr: Génoise nappée de lait concentré et couverte d’arachides grillées, le gâteau des anniversaires angolais.
  en: Sponge coated in condensed milk and covered with roasted peanuts, the Angolan birthday cake.
type: dessert
servings: 12
minutes: 90
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
art: {vessel: plate, plating: pool, base: cake caramel, toppings: [peanut]}
ingredients:
  - 5 egg
  - 160 g sugar
  - 200 g wheat_flour
  - 2 tsp baking_powder
  - 60 g butter
  - 1 tin condensed_milk
  - 180 g roasted_peanuts
steps:
  - fr: Fouettez les œufs et le sucre 8 min, jusqu’à ce qu’ils triplent. Incorporez la farine, la levure chimique et les deux tiers du beurre, fondu.
    en: Whisk the eggs and sugar for 8 min, until tripled. Fold in the flour, baking powder and two thirds of the butter, melted.
  - fr: Enfournez 30 min à 175 °C (four préchauffé) dans un moule tapissé de papier, puis laissez refroidir 25 min.
    en: Bake for 30 min in a preheated oven at 175 °C, in a paper-lined tin, then cool for 25 min.
  - fr: Remuez le lait concentré et le reste du beurre 10 min sur feu doux, jusqu’à obtenir une teinte blonde.
    en: Stir the condensed milk and remaining butter over low heat for 10 min, until pale gold.
  - fr: Fourrez et masquez le gâteau de ce caramel, puis pressez les arachides concassées sur toute sa surface.
    en: Fill and coat the cake with this caramel, then press the crushed peanuts all over it.
