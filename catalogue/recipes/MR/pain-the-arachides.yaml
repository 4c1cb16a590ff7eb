title: {fr: "Pain, arachides et thé à la menthe", en: "Bread, peanuts and mint tea"}
summary:
  fr: Le premier thé de la journée, pris avec du pain frais et une poignée d’arachides.
  en: The first tea of the day, taken with fresh bread and a handful of peanuts.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
keeps: 0
goes_with: [mr-zrig]
art: {vessel: board, plating: beside, base: baguette, toppings: [peanut, mint]}
ingredients:
  - 15 g green_tea
  - 600 ml water
  - 60 g sugar
  - 6 sprig mint
  - 1.5 baguette
  - 80 g roasted_peanuts
steps:
  - fr: Rincez le thé vert d’un trait d’eau bouillante, puis faites-le frémir 8 min dans la théière avec l’eau mesurée.
    en: Rinse the green tea with a splash of boiling water, then let it simmer in the teapot with the measured water for 8 min.
  - fr: Ajoutez le sucre et la menthe, attendez 2 min et transvasez de verre en verre pour monter la mousse.
    en: Add the sugar and mint, wait 2 min and pour from glass to glass to build the foam.
  - fr: Posez sur le plateau les baguettes rompues et les arachides, que l’on grignote entre deux verres.
    en: Put the torn baguettes and the peanuts on the tray, to nibble between glasses.
