title: {fr: Motogo wa ting, en: Motogo wa ting}
aliases: [motogo, ting]
summary:
  fr: Bouillie de sorgho fermenté, acidulée, prise chaque matin avec du lait et du sucre.
  en: Tangy fermented sorghum porridge, taken each morning with milk and sugar.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
keeps: 2
advance:
  hours: 48
  fr: Mélangez la farine de sorgho avec le quart de l’eau, tiède, et laissez fermenter à couvert, jusqu’à ce que cela bulle et sente l’aigre, sans moisissure.
  en: Mix the sorghum flour with a quarter of the water, lukewarm, and leave covered to ferment, until it bubbles and smells sour, with no mould.
art: {vessel: enamel, plating: pool, base: porridge tan, finish: sugar}
ingredients:
  - 190 g sorghum_flour
  - 1.3 l water
  - 250 ml milk
  - 3 tbsp sugar
steps:
  - fr: Faites bouillir l’eau restante et versez-y la pâte fermentée en tournant vite.
    en: Boil the remaining water and pour in the fermented paste, stirring fast.
  - fr: Baissez le feu et laissez 18 min, jusqu’à ce que la bouillie soit brillante.
    en: Turn the heat down and leave for 18 min, until the porridge is glossy.
  - fr: Tempérez son acidité avec le lait et le sucre, dans les bols.
    en: Temper its sourness with the milk and sugar, in the bowls.
