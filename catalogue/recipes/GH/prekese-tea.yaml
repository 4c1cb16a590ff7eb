title: {fr: Infusion de prekese, en: Prekese tea}
summary:
  fr: Tisane ambrée d’une gousse au parfum de caramel, bue chaude avec du miel.
  en: An amber infusion of a caramel-scented pod, drunk hot with honey.
type: drink
servings: 4
minutes: 25
frequency: sometimes
keeps: 0
art: {vessel: cup, plating: pool, sauce: clear caramel}
ingredients:
  - 1 aidan_fruit | prekese | prekese
  - 15 g ginger
  - 1.1 l water
  - 2 tbsp honey
steps:
  - fr: Lavez le prekese, chauffez-le 1 min au-dessus d’une flamme et cassez-le en tronçons.
    en: Wash the prekese, warm it over a flame for 1 min and break it into lengths.
  - fr: Laissez-le frémir 18 min dans l’eau avec le gingembre en lamelles.
    en: Simmer it in the water with the sliced ginger for 18 min.
  - fr: Filtrez dans les tasses et adoucissez de miel.
    en: Strain into cups and sweeten with the honey.
