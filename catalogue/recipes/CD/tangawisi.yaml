title: {fr: Tangawisi, en: Tangawisi}
aliases: [tangawis, jus de gingembre congolais]
summary:
  fr: Décoction très forte de gingembre au citron et au miel, bue par petits verres comme remontant.
  en: A very strong ginger brew with lemon and honey, drunk in small glasses as a pick-me-up.
type: drink
servings: 6
minutes: 35
frequency: sometimes
keeps: 3
freezes: true
art: {vessel: cup, plating: pool, sauce: clear gold, toppings: [lime yellow]}
ingredients:
  - 150 g ginger
  - 2 lemon
  - 5 tbsp honey
  - 1.2 l water
steps:
  - fr: Brossez le gingembre et pilez-le avec sa peau.
    en: Scrub the ginger and pound it, skin and all.
  - fr: Faites-le frémir 20 min dans l’eau, puis filtrez en pressant fort.
    en: Simmer it in the water for 20 min, then strain, pressing hard.
  - fr: Ajoutez le miel et le jus des citrons, et buvez chaud en remuant le dépôt.
    en: Add the honey and lemon juice and drink hot, stirring up the sediment.
