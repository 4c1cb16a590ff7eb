title: {fr: Helba, en: Helba}
aliases: [helba hasa, حلبة]
summary:
  fr: Infusion jaune de fenugrec, servie avec ses graines dans les cafés et aux jeunes mères.
  en: A yellow fenugreek infusion, served with its seeds in cafés and to new mothers.
type: drink
servings: 4
minutes: 18
frequency: sometimes
keeps: 0
art: {vessel: cup, plating: pool, sauce: clear yellow, toppings: []}
ingredients:
  - 4 tsp fenugreek | en graines | whole seeds
  - 900 ml water
  - 2 tbsp honey
steps:
  - fr: Lavez le fenugrec jusqu’à ce que l’eau de rinçage soit claire.
    en: Wash the fenugreek until the rinsing water is clear.
  - fr: "Faites-le bouillir doucement 15 min dans l’eau : les graines gonflent et s’attendrissent."
    en: "Boil it gently in the water for 15 min: the seeds swell and soften."
  - fr: Versez sans filtrer et adoucissez de miel.
    en: Pour without straining and sweeten with the honey.
