title: {fr: Bouillie de riz à l’arachide, en: Rice and peanut porridge}
aliases: [popoto]
summary:
  fr: Riz cuit dans un lait d’arachide et relevé de citron, la bouillie du matin sur les marchés de Bangui.
  en: Rice cooked in peanut milk and sharpened with lemon, the morning porridge of Bangui’s markets.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 40
frequency: everyday
occasions: [iftar]
keeps: 1
goes_with: [cf-makara]
art: {vessel: enamel, plating: pool, base: porridge beige, toppings: [lime yellow]}
ingredients:
  - 170 g rice
  - 80 g peanut_paste
  - 60 g sugar
  - 0.5 lemon
  - 1.4 l water
steps:
  - fr: Faites bouillir le riz 15 min dans les trois quarts de l’eau.
    en: Boil the rice for 15 min in three quarters of the water.
  - fr: Fouettez la pâte d’arachide avec le reste, versez à travers une passoire et laissez cuire 18 min en remuant, jusqu’à ce que les grains s’ouvrent.
    en: Whisk the peanut butter with the rest, pour it in through a sieve and cook for 18 min, stirring, until the grains open.
  - fr: Éteignez, puis ajoutez le sucre et le jus de citron.
    en: Turn off the heat, then add the sugar and lemon juice.
