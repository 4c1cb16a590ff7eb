title: {fr: Chai ya maziwa, en: Chai ya maziwa}
aliases: [chai, thé kényan, Kenyan tea]
summary:
  fr: Thé de Kericho bouilli directement dans le lait, offert à quiconque franchit la porte.
  en: Kericho tea boiled right in the milk, offered to anyone who comes through the door.
type: drink
servings: 4
minutes: 10
frequency: everyday
occasions: [suhoor, iftar]
keeps: 0
art: {vessel: cup, plating: pool, sauce: frothy tan}
ingredients:
  - 500 ml milk
  - 500 ml water
  - 4 tsp black_tea
  - 3 tbsp sugar
steps:
  - fr: Chauffez ensemble le lait et l’eau dans une casserole haute et ajoutez le thé noir aux premières vapeurs.
    en: Heat the milk and water together in a deep pan and add the black tea at the first wisps of steam.
  - fr: Laissez monter, baissez le feu et aérez à la louche 3 min, jusqu’à obtenir une teinte caramel.
    en: Let it rise, lower the heat and lift and pour with a ladle for 3 min, until caramel in colour.
  - fr: Ajoutez le sucre et passez dans un thermos.
    en: Add the sugar and strain into a flask.
