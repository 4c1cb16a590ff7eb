title: {fr: Jus d’ananas au gingembre, en: Pineapple and ginger juice}
aliases: [jus naturel, ananas-djindja]
summary:
  fr: Le « jus naturel » des réceptions, fait d’ananas bien mûr et d’une pointe de gingembre.
  en: The “natural juice” of receptions, made from ripe pineapple and a little ginger.
type: drink
servings: 4
minutes: 15
frequency: sometimes
occasions: [ceremony]
keeps: 2
freezes: true
art: {vessel: glass, plating: pool, sauce: frothy yellow, toppings: [ice]}
ingredients:
  - 1 pineapple
  - 30 g ginger
  - 400 ml water
  - 8 ice | en cubes | cubes
steps:
  - fr: Épluchez l’ananas et le gingembre et coupez-les en morceaux.
    en: Peel the pineapple and ginger and cut them into pieces.
  - fr: Mixez-les 2 min avec l’eau, puis pressez la pulpe dans une passoire fine.
    en: Blend with the water for 2 min, then press the pulp through a fine sieve.
  - fr: Écumez et versez sur les glaçons.
    en: Skim off the foam and pour over the ice.
