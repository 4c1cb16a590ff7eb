title: {fr: Samp, en: Samp}
aliases: [stampmielies, setampa, setampo, isitambu]
summary:
  fr: Maïs blanc concassé, mijoté jusqu’à devenir crémeux, servi sous les ragoûts dans toute l’Afrique australe.
  en: Cracked white maize simmered until creamy, served under stews all over southern Africa.
type: side
servings: 4
minutes: 135
frequency: everyday
keeps: 3
freezes: true
art: {vessel: clay, plating: pool, base: beans cream}
ingredients:
  - 320 g samp
  - 2 l water
  - 20 g margarine
  - 0.75 tsp salt
steps:
  - fr: Rincez le maïs concassé jusqu’à ce que l’eau soit claire, puis faites-le mijoter 2 h dans l’eau mesurée, à demi couvert. Complétez à l’eau chaude s’il affleure.
    en: Rinse the samp until the water is clear, then simmer it half covered in the measured water for 2 h. Top up with hot water if it shows through.
  - fr: Quand les grains s’écrasent sans résistance, ajoutez le sel et la margarine et remuez 5 min pour les lier.
    en: When the grains crush without resistance, add the salt and margarine and stir for 5 min to bind them.
