title: {fr: Mabisi et semoule de maïs, en: Mabisi with maize grits}
aliases: [mabisi]
summary:
  fr: Semoule de maïs tiède noyée de lait caillé, le repas du matin des éleveurs tonga.
  en: Warm maize grits drowned in soured milk, the morning meal of Tonga cattle keepers.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 45
frequency: regional
keeps: 1
art: {vessel: calabash, plating: pool, base: porridge white, finish: sugar}
ingredients:
  - 220 g maize_grits
  - 750 ml water
  - 700 ml soured_milk
  - 2 tbsp sugar
steps:
  - fr: Lavez la semoule de maïs et cuisez-la dans l’eau 28 min à couvert et à feu doux, en remuant de temps en temps, jusqu’à ce que les grains soient gonflés.
    en: Wash the maize grits and cook them in the water, covered, over low heat for 28 min, stirring now and then, until the grains are swollen.
  - fr: Étalez-la 10 min sur un plat, car trop chaude elle ferait trancher le lait caillé.
    en: Spread on a dish for 10 min, as too much heat would split the soured milk.
  - fr: Mélangez avec le lait caillé battu et le sucre.
    en: Mix with the beaten soured milk and the sugar.
