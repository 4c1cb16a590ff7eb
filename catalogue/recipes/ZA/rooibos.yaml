title: {fr: Rooibos au miel, en: Rooibos with honey}
aliases: [rooibostee, red bush tea]
summary:
  fr: L’infusion rouge du Cederberg, laissée sur le coin du poêle et bue du matin au soir.
  en: The red brew of the Cederberg, left on the corner of the stove and drunk from morning to night.
type: drink
servings: 4
minutes: 14
frequency: everyday
keeps: 0
art: {vessel: cup, plating: pool, sauce: clear rust, toppings: [lime yellow]}
ingredients:
  - 4 sachet rooibos
  - 1 l water
  - 4 tsp honey
  - 4 slice lemon
steps:
  - fr: Mettez le rooibos dans l’eau froide et amenez-la à ébullition.
    en: Put the rooibos in the cold water and bring it to the boil.
  - fr: Laissez frémir 7 min, jusqu’à obtenir un rouge cuivré ; il ne devient jamais amer.
    en: Simmer for 7 min, until copper red; it never turns bitter.
  - fr: Servez avec le miel et une rondelle de citron par tasse.
    en: Serve with the honey and a slice of lemon in each cup.
