title: {fr: Khobz el bey, en: Khobz el bey}
aliases: [khobz tounes, خبز الباي, خبز تونس]
summary:
  fr: Gâteau algérois d’amandes et de chapelure, trempé de sirop, qui accompagne le thé des soirées.
  en: An Algiers cake of almonds and breadcrumbs steeped in syrup, to go with evening tea.
type: dessert
servings: 10
minutes: 110
frequency: sometimes
occasions: [iftar]
keeps: 4
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: plate, plating: pool, base: cake caramel, toppings: [almond], finish: syrup}
ingredients:
  - 180 g ground_almonds
  - 120 g breadcrumbs
  - 4 egg
  - 120 g butter | fondu | melted
  - 300 g sugar
  - 1 tsp baking_powder
  - 400 ml water
  - 4 tbsp orange_blossom_water
steps:
  - fr: Gardez une petite poignée de sucre et faites frémir le reste 12 min avec l’eau et l’eau de fleur d’oranger.
    en: Keep back a small handful of the sugar and simmer the rest for 12 min with the water and orange blossom water.
  - fr: Battez les œufs avec le sucre gardé, puis ajoutez beurre, poudre d’amande, chapelure et levure chimique.
    en: Beat the eggs with the reserved sugar, then add the butter, ground almonds, breadcrumbs and baking powder.
  - fr: Étalez sur 3 cm dans un moule chemisé et cuisez 28 min au four préchauffé à 180 °C, jusqu’à ce que le dessus soit roux.
    en: Spread 3 cm deep in a lined tin and bake in a preheated oven at 180 °C for 28 min, until russet on top.
  - fr: Piquez le gâteau chaud, arrosez-le de sirop jusqu’à refus et laissez-le reposer 1 h.
    en: Prick the hot cake, feed it syrup until it takes no more and let it stand for 1 h.
