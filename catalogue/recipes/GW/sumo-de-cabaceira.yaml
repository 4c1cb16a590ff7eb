title: {fr: Sumo de cabaceira, en: Sumo de cabaceira}
aliases: [kabasera]
summary:
  fr: Rafraîchissement de baobab à l’eau et au citron vert, vendu glacé au marché de Bandim.
  en: A baobab cooler made with water and lime, sold iced at Bandim market.
type: drink
servings: 4
minutes: 25
frequency: everyday
occasions: [iftar]
keeps: 2
freezes: true
art: {vessel: glass, plating: pool, sauce: smooth beige, toppings: [ice, lime]}
ingredients:
  - 70 g brown_sugar
  - 900 ml water
  - 1 lime
  - 55 g baobab_fruit_powder
  - 12 ice | en cubes | cubes
steps:
  - fr: Chauffez le sucre roux 3 min avec un peu de l’eau et un ruban de zeste du citron vert.
    en: Heat the brown sugar for 3 min with a little of the water and a strip of the lime zest.
  - fr: Versez ce sirop sur la poudre de fruit de baobab pour en faire une pâte, puis allongez avec l’eau froide restante.
    en: Pour this syrup onto the baobab fruit powder to make a paste, then lengthen with the remaining cold water.
  - fr: Après 15 min, filtrez sur les glaçons et ajoutez un filet de jus de citron vert.
    en: After 15 min, strain over the ice and add a squeeze of lime.
