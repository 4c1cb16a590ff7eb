title: {fr: Jus de toédo, en: Toédo baobab drink}
aliases: [teedo, jus de pain de singe]
summary:
  fr: Pain de singe délayé à l’eau et au gingembre, sans lait, contre les chaleurs d’avril.
  en: Baobab fruit mixed with water and ginger, with no milk, against the April heat.
type: drink
servings: 6
minutes: 75
frequency: sometimes
occasions: [iftar]
keeps: 3
freezes: true
art: {vessel: glass, plating: pool, sauce: smooth cream, toppings: [ice]}
ingredients:
  - 100 g baobab_fruit_powder
  - 1.4 l water
  - 100 g sugar
  - 10 g ginger
steps:
  - fr: Préparez un sirop léger en faisant bouillir 5 min le sucre et le gingembre tranché dans un tiers de l’eau.
    en: Make a light syrup by boiling the sugar and sliced ginger in a third of the water for 5 min.
  - fr: Fouettez le pain de singe dans le reste d’eau froide, puis ajoutez le sirop.
    en: Whisk the baobab fruit powder into the remaining cold water, then add the syrup.
  - fr: Filtrez dans une bouteille, réfrigérez 1 h et secouez au moment de servir.
    en: Strain into a bottle, refrigerate for 1 h and shake when serving.
