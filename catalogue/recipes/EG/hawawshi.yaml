title: {fr: Hawawchi, en: Hawawshi}
aliases: [hawawshy, حواوشي]
summary:
  fr: Pain farci de viande crue épicée puis rôti jusqu’à croustiller, le dîner que vendent les bouchers du Caire.
  en: Bread stuffed with raw spiced mince and roasted until crisp, the supper sold by Cairo butchers.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 1
goes_with: [eg-salatet-tahina, eg-salata-baladi]
art: {vessel: board, plating: pile, toppings: [turnover brown, chilli green, tomato]}
ingredients:
  - 500 g minced_beef
  - 2 onion
  - 1 green_pepper
  - 1 green_chilli optional
  - 1 tbsp baharat
  - 5 pita | ou pain baladi | or baladi bread
  - 1 tbsp ghee | fondu | melted
  - 1 tsp salt
steps:
  - fr: Allumez le four à 230 °C. Hachez au robot les oignons, le poivron et le piment, et pressez-les pour ôter le jus.
    en: Set the oven to 230 °C. Chop the onions, pepper and chilli in a processor and squeeze out the juice.
  - fr: Pétrissez-les avec le bœuf haché, le baharat et le sel.
    en: Knead them with the minced beef, baharat and salt.
  - fr: Entrouvrez les pains pita, étalez-y la farce sur 1 cm jusqu’aux bords et graissez l’extérieur de ghee.
    en: Slit the pittas, spread the filling 1 cm thick right to the edges and grease the outsides with the ghee.
  - fr: Enfournez 20 min sur une grille au-dessus d’une plaque, en retournant à mi-cuisson ; la viande ne doit plus être rosée.
    en: Bake on a rack over a tray for 20 min, turning halfway; the meat must no longer be pink.
