title: {fr: Zoom-koom, en: Zoom-koom}
aliases: [zom-kom, eau de bienvenue]
summary:
  fr: L’« eau de farine » au mil, au tamarin et au gingembre, tendue à l’étranger qui arrive.
  en: The “flour water” of millet, tamarind and ginger, handed to a visitor on arrival.
type: drink
servings: 6
minutes: 30
frequency: everyday
occasions: [iftar, ceremony]
keeps: 1
advance:
  hours: 6
  fr: Lavez le mil et laissez-le ramollir dans de l’eau, au frais.
  en: Wash the millet and leave it to soften in water, in the fridge.
art: {vessel: calabash, plating: pool, sauce: creamy beige, toppings: [ice, mint]}
ingredients:
  - 170 g millet
  - 50 g tamarind
  - 40 g ginger
  - 4 sprig mint
  - 90 g sugar
  - 1.5 l water
  - 12 ice | en cubes | cubes
steps:
  - fr: Ébouillantez le tamarin avec un peu de l’eau, attendez 15 min et recueillez son jus.
    en: Scald the tamarind with a little of the water, wait 15 min and collect its juice.
  - fr: Plongez le mil égoutté 2 min dans une casserole d’eau bouillante, car la boisson n’est pas cuite ensuite. Rafraîchissez-le et broyez-le très finement avec le gingembre, la menthe et le reste de l’eau.
    en: Plunge the drained millet into a pan of boiling water for 2 min, as the drink is not cooked afterwards. Cool it and grind very finely with the ginger, mint and the rest of the water.
  - fr: Passez au tamis fin, ajoutez le jus de tamarin et le sucre, et servez trouble sur les glaçons.
    en: Pass through a fine sieve, add the tamarind juice and sugar, and serve cloudy over the ice.
