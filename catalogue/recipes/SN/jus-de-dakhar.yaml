title: {fr: Jus de dakhar, en: Dakhar}
aliases: [daqaar, jus de tamarin]
summary:
  fr: Jus de tamarin brun et vif, bu très frais pour digérer un repas copieux.
  en: A brown, bracing tamarind drink, taken very cold after a heavy meal.
type: drink
servings: 6
minutes: 60
frequency: sometimes
occasions: [iftar]
keeps: 3
freezes: true
art: {vessel: glass, plating: pool, sauce: clear brown, toppings: [ice]}
ingredients:
  - 180 g tamarind
  - 1.4 l water
  - 130 g sugar
  - 1 sachet vanilla_sugar
  - 12 ice | en cubes | cubes
steps:
  - fr: Donnez un bouillon de 5 min au tamarin dans la moitié de l’eau, puis laissez tiédir 40 min.
    en: Boil the tamarind in half the water for 5 min, then let it cool for 40 min.
  - fr: Malaxez pour détacher la pulpe et passez-la au tamis avec le reste de l’eau.
    en: Knead to free the pulp and wash it through a sieve with the remaining water.
  - fr: Adoucissez avec le sucre et le sucre vanillé et versez sur les glaçons.
    en: Sweeten with the sugar and vanilla sugar and pour over the ice.
