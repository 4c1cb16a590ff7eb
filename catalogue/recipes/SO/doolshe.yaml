title: {fr: Doolshe, en: Doolshe}
aliases: [doolsho]
summary:
  fr: Gâteau léger à la cardamome, au nom venu de l’italien, coupé pour le thé de l’Aïd.
  en: A light cardamom sponge, its name borrowed from Italian, cut for tea at Eid.
type: dessert
servings: 8
minutes: 55
frequency: sometimes
occasions: [eid_fitr, eid_adha]
keeps: 4
freezes: true
goes_with: [so-shaah]
art: {vessel: plate, plating: pool, base: cake yellow, toppings: []}
ingredients:
  - 5 egg
  - 150 g sugar
  - 170 g wheat_flour
  - 1 tsp baking_powder
  - 1 tsp cardamom | moulue | ground
  - 40 g butter | fondu | melted
steps:
  - fr: Fouettez les œufs et le sucre 8 min, jusqu’à ce qu’ils aient triplé.
    en: Whisk the eggs and sugar for 8 min, until trebled.
  - fr: Incorporez à la spatule la farine, la levure chimique et la cardamome, puis le beurre.
    en: Fold in the flour, baking powder and cardamom, then the butter.
  - fr: "Cuisez 30 min au four préchauffé à 175 °C dans un moule chemisé : le dessus doit rebondir sous le doigt."
    en: "Bake in a lined tin in a preheated oven at 175 °C for 30 min: the top should bounce under a finger."
  - fr: Laissez refroidir à l’envers sur une grille.
    en: Cool upside down on a rack.
