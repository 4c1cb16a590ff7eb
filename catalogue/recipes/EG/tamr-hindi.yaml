title: {fr: Tamr hindi, en: Tamr hindi}
aliases: [تمر هندي]
summary:
  fr: Le tamarin aigre-doux des marchands de jus, contre la soif des jours de canicule.
  en: The juice sellers’ sweet-sour tamarind, against the thirst of the hottest days.
type: drink
servings: 6
minutes: 160
frequency: sometimes
occasions: [iftar]
keeps: 3
freezes: true
art: {vessel: glass, plating: pool, sauce: clear brown, toppings: [ice]}
ingredients:
  - 150 g tamarind
  - 1.5 l water
  - 130 g sugar
  - 1 tsp rose_water optional
steps:
  - fr: Défaites le tamarin dans l’eau, laissez-le ramollir 20 min, puis frémir 15 min.
    en: Break up the tamarind in the water, let it soften for 20 min, then simmer for 15 min.
  - fr: Filtrez deux fois, la seconde à travers un linge, et sucrez à chaud.
    en: Strain twice, the second time through a cloth, and add the sugar while hot.
  - fr: Quand le sucre est fondu, ajoutez l’eau de rose et faites refroidir 2 h.
    en: Once it has dissolved, add the rose water and chill for 2 h.
