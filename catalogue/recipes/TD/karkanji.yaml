title: {fr: Karkanji, en: Karkanji}
aliases: [carcagé, infusion d’hibiscus épicée]
summary:
  fr: Hibiscus infusé avec gingembre, cannelle et girofle, que les Tchadiens boivent chaud à la saison froide.
  en: Hibiscus brewed with ginger, cinnamon and cloves, which Chadians drink hot in the cold season.
type: drink
servings: 6
minutes: 25
frequency: everyday
occasions: [iftar]
keeps: 3
freezes: true
art: {vessel: cup, plating: pool, sauce: clear crimson, toppings: [cinnamon]}
ingredients:
  - 40 g dried_hibiscus
  - 25 g ginger
  - 1 cinnamon_stick
  - 4 cloves
  - 90 g sugar
  - 1.4 l water
steps:
  - fr: Portez l’eau à ébullition avec le gingembre en lamelles, la cannelle et les clous de girofle, et laissez frémir 8 min.
    en: Bring the water to the boil with the sliced ginger, cinnamon and cloves, and simmer for 8 min.
  - fr: Ajoutez l’hibiscus rincé, éteignez et laissez reposer 12 min à couvert.
    en: Add the rinsed hibiscus, turn off the heat and leave, covered, for 12 min.
  - fr: Passez dans une théière sur le sucre et remuez.
    en: Strain into a teapot over the sugar and stir.
