title: {fr: Café au lait et pain beurre, en: Kiosk coffee with bread and butter}
aliases: [café complet]
summary:
  fr: Le « café complet » du kiosque, très sucré, moussé en le versant de haut.
  en: The kiosk’s “café complet”, very sweet and frothed by pouring from a height.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
occasions: [suhoor]
keeps: 0
art: {vessel: cup, plating: pool, sauce: frothy tan}
ingredients:
  - 4 tsp instant_coffee
  - 140 g condensed_milk
  - 900 ml water
  - 1 baguette
  - 35 g butter
steps:
  - fr: Faites bouillir l’eau. Répartissez le lait concentré sucré et le café soluble dans de grandes tasses.
    en: Boil the water. Share the condensed milk and instant coffee between large cups.
  - fr: Remplissez d’eau, puis transvasez plusieurs fois d’une tasse à un pichet pour faire mousser.
    en: Fill with the water, then pour back and forth between cup and jug to raise a froth.
  - fr: Tartinez la baguette de beurre et trempez-la dans le café.
    en: Spread the baguette with the butter and dunk it in the coffee.
