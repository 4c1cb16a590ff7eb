title: {fr: Latchiri et kossan, en: Latchiri and kossan}
aliases: [lacciri e kosan, latchiri kosan]
summary:
  fr: Couscous fin de maïs au lait caillé, sans lequel il n’y a ni mariage ni baptême au Fouta-Djalon.
  en: Fine maize couscous with soured milk, without which there is no wedding or naming day in Fouta Djallon.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 95
festive: true
frequency: sometimes
occasions: [ceremony, eid_fitr]
keeps: 2
art: {vessel: clay, plating: beside, base: couscous yellow, sauce: creamy white, toppings: []}
ingredients:
  - 340 g maize_flour
  - 400 ml water
  - 1 tsp dried_okra | en poudre | ground
  - 1 tbsp ghee
  - 800 ml soured_milk
  - 40 g sugar
  - 2 pinch salt
steps:
  - fr: Frottez la farine de maïs avec la moitié de l’eau, ajoutée peu à peu, et passez-la au gros tamis pour obtenir une semoule humide.
    en: Rub the maize flour with half the water, added gradually, and push it through a coarse sieve to make damp granules.
  - fr: Cuisez-la 30 min à la vapeur dans un linge. Renversez, écrasez les mottes et aspergez du reste de l’eau, salée. Laissez gonfler 10 min et égrenez du bout des doigts.
    en: Steam it in a cloth for 30 min. Turn out, crush the lumps and sprinkle with the remaining water, salted. Leave to swell for 10 min and rub the grains apart.
  - fr: Remettez 30 min à la vapeur, jusqu’à ce que le grain soit doux, puis incorporez le gombo séché et le ghee.
    en: Steam again for 30 min, until the grain is soft, then work in the dried okra and ghee.
  - fr: Servez tiède ; chacun ajoute son lait caillé et son sucre.
    en: Serve warm, each person adding their own soured milk and sugar.
