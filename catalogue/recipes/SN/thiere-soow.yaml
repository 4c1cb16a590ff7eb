title: {fr: Thiéré au lait caillé, en: Millet couscous with soured milk}
aliases: [cere ak soow]
summary:
  fr: Le couscous de mil et le lait caillé des vendeuses du soir, un dîner léger après le riz de midi.
  en: Millet couscous and soured milk from the evening sellers, a light dinner after the midday rice.
type: main
meals: [dinner]
servings: 4
minutes: 20
frequency: everyday
occasions: [suhoor]
keeps: 0
art: {vessel: calabash, plating: beside, base: couscous tan, sauce: creamy white}
ingredients:
  - 300 g millet_couscous | fin, précuit | fine, precooked
  - 330 ml water
  - 800 ml soured_milk
  - 50 g sugar
  - 1 pinch salt
steps:
  - fr: Faites bouillir l’eau avec le sel, éteignez et jetez-y le couscous de mil. Tenez-le couvert 10 min, puis étalez-le 5 min pour qu’il tiédisse.
    en: Boil the water with the salt, turn off the heat and tip in the millet couscous. Keep it covered for 10 min, then spread it out for 5 min to cool a little.
  - fr: Battez le lait caillé avec le sucre. Égrenez le mil dans le bol commun et versez le lait dessus au moment de manger.
    en: Beat the soured milk with the sugar. Crumble the millet into the shared bowl and pour the milk over just before eating.
