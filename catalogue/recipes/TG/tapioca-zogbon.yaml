title: {fr: Tapioca zogbon, en: Tapioca zogbon}
summary:
  fr: Bouillie de tapioca au lait de coco et à la badiane, pour le petit-déjeuner.
  en: A tapioca porridge with coconut milk and star anise, for breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
goes_with: [tg-botokoin]
same_as: bj-bouillie-de-tapioca
art: {vessel: clay, plating: pool, base: porridge white, toppings: [coconut]}
ingredients:
  - 160 g tapioca
  - 900 ml water
  - 200 ml coconut_milk
  - 1 star_anise
  - 50 g sugar
steps:
  - fr: Rincez le tapioca et laissez-le ramollir 15 min dans un tiers de l’eau.
    en: Rinse the tapioca and let it soften in a third of the water for 15 min.
  - fr: Faites bouillir le reste avec la badiane, ajoutez le tapioca et cuisez 12 min en décollant le fond, jusqu’à transparence.
    en: Boil the rest with the star anise, add the tapioca and cook for 12 min, freeing the bottom, until clear.
  - fr: Versez le lait de coco et le sucre, ôtez l’épice et servez au premier frémissement.
    en: Pour in the coconut milk and sugar, take out the spice and serve at the first bubble.
