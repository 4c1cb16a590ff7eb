title: {fr: Jus de citron au gingembre, en: Lime and ginger juice}
aliases: [lemou hari, lemouhari]
summary:
  fr: Citronnade piquante de l’ouest du Niger, préparée à la maison pour les cérémonies.
  en: A fiery limeade from western Niger, made at home for ceremonies.
type: drink
servings: 6
minutes: 45
frequency: sometimes
occasions: [iftar, ceremony]
keeps: 3
freezes: true
same_as: ml-lemouroudji
art: {vessel: glass, plating: pool, sauce: clear yellow, toppings: [lime, mint, ice]}
ingredients:
  - 6 lime
  - 90 g ginger
  - 4 sprig mint
  - 130 g sugar
  - 1.4 l water
  - 12 ice | en cubes | cubes
steps:
  - fr: Pilez le gingembre avec la menthe et laissez-les macérer 30 min dans l’eau.
    en: Pound the ginger with the mint and let them steep in the water for 30 min.
  - fr: Filtrez sans verser le dépôt blanc du fond.
    en: Strain, leaving the white sediment behind.
  - fr: Ajoutez le jus des citrons verts et le sucre, remuez jusqu’à dissolution et servez sur les glaçons.
    en: Add the juice of the limes and the sugar, stir to dissolve and serve over the ice.
