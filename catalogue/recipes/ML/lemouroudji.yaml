title: {fr: Lémouroudji, en: Lemouroudji}
aliases: [lemburuji, djindjimbéré, gnamakoudji]
summary:
  fr: Citronnade au gingembre et à la menthe, vendue glacée en sachets dans les rues de Bamako.
  en: A ginger and mint limeade, sold ice-cold in little bags on the streets of Bamako.
type: drink
servings: 6
minutes: 40
frequency: everyday
occasions: [iftar, ceremony]
keeps: 3
freezes: true
art: {vessel: glass, plating: pool, sauce: clear light_green, toppings: [lime, mint, ice]}
ingredients:
  - 80 g ginger | râpé | grated
  - 130 g sugar
  - 1.4 l water
  - 6 sprig mint
  - 6 lime
  - 12 ice | en cubes | cubes
steps:
  - fr: Faites un sirop en chauffant 6 min le gingembre et le sucre dans un quart de l’eau.
    en: Make a syrup by heating the ginger and sugar in a quarter of the water for 6 min.
  - fr: Plongez-y la menthe et laissez refroidir 25 min.
    en: Drop in the mint and cool for 25 min.
  - fr: Filtrez dans une cruche, ajoutez le jus des citrons verts, le reste de l’eau et les glaçons.
    en: Strain into a jug and add the lime juice, the rest of the water and the ice.
