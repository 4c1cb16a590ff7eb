title: {fr: Ditloo, en: Ditloo}
aliases: [jugo beans]
summary:
  fr: Pois bambara bouillis, doux et farineux, grignotés à la tasse après la récolte.
  en: Boiled Bambara beans, mealy and sweet, nibbled by the cupful after the harvest.
type: snack
servings: 6
minutes: 115
frequency: sometimes
keeps: 3
freezes: true
advance:
  hours: 12
  fr: Laissez les pois bambara, très durs, une longue nuit dans l’eau.
  en: Leave the Bambara beans, which are very hard, in water for a long night.
art: {vessel: calabash, plating: pool, base: beans caramel}
ingredients:
  - 300 g bambara_beans
  - 1.6 l water
  - salt
steps:
  - fr: Rincez les pois bambara et faites-les bouillir à plein feu 10 min dans l’eau.
    en: Rinse the Bambara beans and boil them hard in the water for 10 min.
  - fr: Continuez 1 h 30 à couvert, jusqu’à ce que la peau cède et que l’intérieur soit farineux.
    en: Continue, covered, for 1 h 30, until the skins give and the insides are floury.
  - fr: Salez, laissez-les absorber le fond de jus 10 min et servez tiède.
    en: Add salt, let them absorb the last of the liquid for 10 min and serve warm.
