title: {fr: Kenkey, en: Kenkey}
aliases: [komi, dokono]
summary:
  fr: Boules de maïs fermenté achetées cuites dans leurs feuilles, qu’il suffit de réchauffer.
  en: Balls of fermented maize bought cooked in their wrappers, which only need reheating.
type: side
servings: 4
minutes: 20
frequency: everyday
keeps: 3
freezes: true
art: {vessel: clay, plating: beside, base: ball beige}
ingredients:
  - 4 kenkey | ga ou fanti | Ga or Fante
  - 500 ml water
steps:
  - fr: Posez les boules de kenkey encore emballées dans une casserole avec l’eau, couvrez et faites frémir 15 min.
    en: Sit the balls of kenkey, still wrapped, in a pan with the water, cover and simmer for 15 min.
  - fr: Déballez-les à table et servez-les entières ou en grosses tranches.
    en: Unwrap them at the table and serve whole or in thick slices.
