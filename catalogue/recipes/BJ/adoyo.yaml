title: {fr: Adoyo, en: Adoyo}
summary:
  fr: Boisson acidulée d’eau de maïs fermenté, d’ananas et de citronnelle, vendue glacée sous le soleil.
  en: A tart drink of fermented maize water, pineapple and lemongrass, sold ice-cold in the sun.
type: drink
servings: 6
minutes: 190
frequency: sometimes
keeps: 2
art: {vessel: glass, plating: pool, sauce: clear gold, toppings: [fruit_cubes yellow, ice]}
ingredients:
  - 120 g fermented_maize_starch
  - 1.8 l water
  - 0.5 pineapple | brossé | scrubbed
  - 3 lemongrass
  - 80 g sugar
steps:
  - fr: Brassez l’amidon de maïs fermenté dans l’eau, laissez déposer 40 min et recueillez le liquide clair et acide.
    en: Stir the fermented maize starch through the water, let it settle for 40 min and pour off the clear, sour liquid to use.
  - fr: Faites-le bouillir 25 min avec la citronnelle et l’ananas coupé avec sa peau.
    en: Boil it for 25 min with the lemongrass and the pineapple, cut up with its skin.
  - fr: Filtrez, faites-y fondre le sucre et laissez 2 h au réfrigérateur.
    en: Strain, dissolve the sugar in it and leave in the fridge for 2 h.
