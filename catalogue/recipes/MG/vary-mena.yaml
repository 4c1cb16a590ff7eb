title: {fr: Riz rouge, en: Red rice}
aliases: [vary mena, vary gasy]
summary:
  fr: Le riz des rizières familiales, qui garde un peu de son et un goût de noisette.
  en: The rice of family paddies, which keeps some of its bran and a nutty taste.
type: side
servings: 4
minutes: 45
frequency: everyday
keeps: 1
goes_with: [mg-ranovola]
art: {vessel: clay, plating: pool, base: rice pink}
ingredients:
  - 380 g brown_rice | rouge de préférence | red if possible
  - 900 ml water
steps:
  - fr: Lavez le riz et faites-le bouillir 10 min à découvert dans l’eau, sans sel.
    en: Wash the rice and boil it uncovered in the water for 10 min, unsalted.
  - fr: Couvrez, réduisez le feu et laissez 28 min, jusqu’à ce que les grains se fendent et que la marmite soit sèche.
    en: Cover, turn the heat low and leave for 28 min, until the grains split and the pot is dry.
