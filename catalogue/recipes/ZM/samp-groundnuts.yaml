title: {fr: Samp aux arachides, en: Samp with groundnuts}
aliases: [musohya]
summary:
  fr: Maïs concassé crémeux à l’arachide pilée, un petit-déjeuner de saison froide dans le Sud.
  en: Creamy cracked maize with pounded peanuts, a cold-season breakfast in the south.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 105
frequency: sometimes
keeps: 2
advance:
  hours: 8
  fr: Laissez le maïs concassé s’imbiber d’eau pendant la nuit.
  en: Let the samp take up water overnight.
art: {vessel: calabash, plating: pool, sauce: beans cream, toppings: [peanut], finish: sugar}
ingredients:
  - 220 g samp
  - 1.6 l water
  - 80 g peanut_flour
  - 2 tbsp sugar
  - salt
steps:
  - fr: Rincez le maïs concassé et faites-le mijoter 1 h 20 dans l’eau, jusqu’à ce qu’il n’ait plus de cœur dur.
    en: Rinse the samp and simmer it in the water for 1 h 20, until it has no hard centre.
  - fr: Versez la poudre d’arachide, salez légèrement et remuez souvent pendant 20 min.
    en: Pour in the ground peanuts, salt lightly and stir often for 20 min.
  - fr: Servez coulant, le sucre par-dessus.
    en: Serve runny, with the sugar on top.
