title: {fr: Briouates aux amandes, en: Almond briouats}
aliases: [briwat bel louz, بريوات باللوز]
summary:
  fr: Petits triangles de pâte d’amande frits et plongés dans le miel, pour le ramadan et les mariages.
  en: Little triangles of almond paste, fried and plunged in honey, for Ramadan and weddings.
type: dessert
servings: 10
minutes: 110
frequency: sometimes
occasions: [iftar, eid_fitr, ceremony]
keeps: 7
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: plate, plating: pile, toppings: [triangle caramel], finish: syrup}
ingredients:
  - 10 brick_pastry
  - 300 g almonds | mondées | blanched
  - 110 g sugar
  - 25 g butter
  - 2 tbsp orange_blossom_water
  - 0.5 tsp cinnamon
  - 300 g honey
  - 600 ml vegetable_oil for_frying
steps:
  - fr: Faites frire la moitié des amandes 4 min dans l’huile à 160 °C. Broyez-les avec les amandes crues et le sucre.
    en: Fry half the almonds in the oil at 160 °C for 4 min. Grind them with the raw almonds and the sugar.
  - fr: Malaxez avec le beurre, la cannelle et la fleur d’oranger, puis roulez cette pâte en billes.
    en: Knead in the butter, cinnamon and orange blossom water, then roll the paste into marble-sized balls.
  - fr: Enveloppez chaque bille dans une étroite bande de brick pliée en triangle, et rentrez la languette dans le dernier pli.
    en: Wrap each one in a narrow strip of brick pastry folded into a triangle, tucking the flap into the last fold.
  - fr: Chauffez le miel à feu doux dans une casserole. Dorez les triangles 5 min par fournée dans l’huile à 170 °C, puis laissez-les 5 min dans le miel chaud avant de les égoutter sur une grille.
    en: Warm the honey in a saucepan over low heat. Fry the triangles in the oil at 170 °C for 5 min per batch until golden, then leave them in the hot honey for 5 min before draining on a rack.
