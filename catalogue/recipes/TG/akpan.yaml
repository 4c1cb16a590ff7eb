title: {fr: Akpan glacé, en: Iced akpan}
summary:
  fr: Le « yaourt » de maïs fermenté, battu avec du lait et de la glace aux heures chaudes.
  en: The “yoghurt” of fermented maize, beaten with milk and ice in the heat of the day.
type: dessert
servings: 4
minutes: 80
frequency: sometimes
keeps: 1
art: {vessel: calabash, plating: pool, sauce: creamy white, toppings: [ice]}
ingredients:
  - 200 g fermented_maize_starch
  - 550 ml water
  - 1 lemongrass
  - 120 g condensed_milk
  - 8 ice | en cubes | cubes
steps:
  - fr: Infusez la citronnelle 5 min dans les deux tiers de l’eau bouillante, puis retirez-la.
    en: Steep the lemongrass in two thirds of the water, boiling, for 5 min, then remove it.
  - fr: Ajoutez l’amidon de maïs fermenté délayé dans le reste et tournez 5 min à feu doux. Laissez figer 1 h au frais.
    en: Add the fermented maize starch slaked in the rest and stir on low for 5 min. Leave to set in the fridge for 1 h.
  - fr: Fouettez avec le lait concentré sucré et les glaçons pilés.
    en: Whisk with the condensed milk and crushed ice.
