title: {fr: Krichlat, en: Krichlat}
aliases: [qrichlat, fekkas d’Achoura, قريشلات]
summary:
  fr: Minuscules biscuits à l’anis, mêlés de fruits secs et distribués aux enfants pour l’Achoura.
  en: Tiny aniseed biscuits, mixed with dried fruit and handed out to children at Ashura.
type: snack
servings: 8
minutes: 55
frequency: sometimes
keeps: 7
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: bowl, plating: pile, toppings: [chickpeas gold, raisin], finish: sesame}
ingredients:
  - 300 g wheat_flour
  - 70 g sugar
  - 90 g butter | fondu | melted
  - 2 tbsp sesame_seeds
  - 2 tsp aniseed
  - 1 tsp baking_powder
  - 80 ml water
  - 80 g raisins
steps:
  - fr: Rassemblez farine, sucre, sésame, anis, levure chimique et beurre, puis juste assez d’eau pour former une boule.
    en: Combine the flour, sugar, sesame, aniseed, baking powder and butter, then just enough of the water to form a ball.
  - fr: Roulez des ficelles fines comme un crayon et débitez-les aux ciseaux en tout petits coussins.
    en: Roll pencil-thin strings and snip them with scissors into tiny cushions.
  - fr: Éparpillez sur une plaque et cuisez 18 min au four préchauffé à 180 °C, en secouant une fois, jusqu’à ce qu’ils croquent.
    en: Scatter on a tray and bake in a preheated oven at 180 °C for 18 min, shaking once, until crunchy.
  - fr: Une fois froids, mêlez-les aux raisins secs.
    en: When cold, toss them with the raisins.
