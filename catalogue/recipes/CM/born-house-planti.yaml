title: {fr: Born house planti, en: Born house planti}
aliases: [porridge plantains, turning planti]
summary:
  fr: Potée de plantains verts à la viande fumée, cuisinée pour les visiteurs venus saluer un nouveau-né.
  en: A pot of green plantains and smoked meat, cooked for the visitors who come to greet a newborn.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 105
festive: true
frequency: regional
occasions: [ceremony]
keeps: 3
art: {vessel: pot, plating: pool, sauce: chunky gold orange, toppings: [plantain yellow, meat dark_brown, leaves]}
ingredients:
  - 8 green_plantain
  - 500 g smoked_beef
  - 80 g bitterleaf | lavées | washed
  - 4 tbsp ground_crayfish
  - 2 onion
  - 25 g ginger
  - 3 country_onion
  - 1 scotch_bonnet optional
  - 100 ml palm_oil
  - 1.5 l water
  - salt
steps:
  - fr: Brossez le bœuf fumé sous l’eau chaude, coupez-le et faites-le bouillir 35 min dans l’eau mesurée.
    en: Scrub the smoked beef under hot water, cut it up and boil for 35 min in the measured water.
  - fr: Ajoutez les plantains pelés et coupés en biais, puis les oignons, le gingembre, les graines de rondelle et le piment moulus ensemble. Cuisez 25 min à couvert.
    en: Add the peeled plantains cut on the slant, then the onions, ginger, country onion and Scotch bonnet ground together. Cook covered for 25 min.
  - fr: Versez l’huile de palme, parsemez de poudre de crevettes et de feuilles de ndolé, et salez.
    en: Pour in the palm oil, scatter on the ground crayfish and bitterleaf, and season.
  - fr: Laissez cuire encore 20 min à feu doux en tournant souvent, jusqu’à ce que le bouillon devienne une sauce épaisse.
    en: Cook for another 20 min over low heat, turning often, until the broth becomes a thick sauce.
