title: {fr: Gnamakoudji, en: Gnamakoudji}
aliases: [gnamankoudji, jus de gingembre]
summary:
  fr: Jus de gingembre cru à l’ananas, piquant et glacé, de toutes les cérémonies.
  en: Raw ginger juice with pineapple, fiery and ice-cold, poured at every ceremony.
type: drink
servings: 6
minutes: 85
frequency: everyday
occasions: [iftar, ceremony]
keeps: 3
freezes: true
art: {vessel: glass, plating: pool, sauce: clear yellow, toppings: [ice, mint, lime]}
ingredients:
  - 160 g ginger
  - 0.5 pineapple
  - 2 lime
  - 6 sprig mint
  - 110 g sugar
  - 1.3 l water
steps:
  - fr: Grattez le gingembre, pelez l’ananas et broyez-les avec la menthe et un tiers de l’eau.
    en: Scrape the ginger, peel the pineapple and blend both with the mint and a third of the water.
  - fr: Pressez dans un linge, en rinçant la pulpe avec le reste de l’eau.
    en: Wring through a cloth, rinsing the pulp with the rest of the water.
  - fr: Laissez décanter 1 h au frais et transvasez sans le dépôt blanc.
    en: Let it settle in the fridge for 1 h and pour off, leaving the white sediment.
  - fr: Dissolvez-y le sucre et finissez par le jus des citrons verts.
    en: Stir in the sugar until dissolved and finish with the lime juice.
