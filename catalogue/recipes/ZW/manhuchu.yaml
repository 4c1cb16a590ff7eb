title: {fr: Manhuchu ane dovi, en: Manhuchu ane dovi}
aliases: [manhuchu, samp]
summary:
  fr: Maïs concassé cuit jusqu’au moelleux et battu au beurre de cacahuète, un plat de village qui se suffit à lui-même.
  en: Cracked maize cooked soft and beaten with peanut butter, a village dish that needs nothing else.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 125
frequency: sometimes
keeps: 3
freezes: true
goes_with: [zw-maheu]
advance:
  hours: 8
  fr: Lavez le maïs concassé jusqu’à ce que l’eau soit claire et laissez-le tremper la nuit.
  en: Wash the samp until the water is clear and soak it overnight.
art: {vessel: clay, plating: pool, base: mash tan, toppings: [peanut]}
ingredients:
  - 340 g samp
  - 1.8 l water
  - 6 tbsp peanut_paste
  - salt
steps:
  - fr: Égouttez le maïs concassé et laissez-le bouillir doucement 1 h 40 dans l’eau, en raclant le fond vers la fin, jusqu’à ce qu’il soit tendre et encore humide.
    en: Drain the samp and boil it gently in the water for 1 h 40, scraping the base towards the end, until tender and still moist.
  - fr: Creusez un puits, mettez-y la pâte d’arachide et du sel, et couvrez 5 min pour qu’elle fonde.
    en: Make a hollow, put in the peanut butter and salt, and cover for 5 min so that it melts.
  - fr: Battez à la cuillère de bois et laissez 8 min sur feu très doux, jusqu’à ce que le plat se tienne en dôme.
    en: Beat with a wooden spoon and leave on very low heat for 8 min, until it will stand in a mound.
