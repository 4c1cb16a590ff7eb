title: {fr: Mouna oranaise, en: Oran mouna}
aliases: [lamona, مونة]
summary:
  fr: Brioche ronde d’Oran à l’orange et à l’anis, coiffée de sucre, tranchée pour le café du matin.
  en: Oran’s round orange and aniseed brioche, capped with sugar and sliced for morning coffee.
type: breakfast
meals: [breakfast]
servings: 10
minutes: 260
frequency: regional
keeps: 3
freezes: true
art: {vessel: board, plating: pile, toppings: [bun caramel, orange], finish: sugar}
ingredients:
  - 500 g wheat_flour
  - 120 g sugar
  - 4 egg
  - 80 g butter | mou | soft
  - 100 ml milk
  - 1 orange
  - 2 tsp aniseed
  - 10 g dried_yeast
  - 1 tsp salt
steps:
  - fr: Infusez l’anis dans le lait chaud, filtrez et laissez tiédir avant d’y délayer la levure.
    en: Infuse the aniseed in the hot milk, strain and cool to lukewarm before stirring in the yeast.
  - fr: Pétrissez avec la farine, le sel, les trois quarts des œufs et du sucre, le zeste de l’orange et la moitié de son jus. Ajoutez le beurre et travaillez 15 min.
    en: Knead with the flour, salt, three quarters of the eggs and sugar, the orange zest and half its juice. Add the butter and work for 15 min.
  - fr: Faites lever 2 h, façonnez de grosses boules et laissez-les repousser 1 h sur une plaque.
    en: Let it rise for 2 h, shape large balls and prove on a tray for 1 h.
  - fr: Badigeonnez du reste d’œuf, entaillez en croix et couvrez du sucre restant.
    en: Brush with the remaining egg, snip a cross and cover with the rest of the sugar.
  - fr: Cuisez 28 min au four préchauffé à 170 °C, jusqu’à ce que le dessous sonne creux.
    en: Bake in a preheated oven at 170 °C for 28 min, until the base sounds hollow.
