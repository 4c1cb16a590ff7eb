title: {fr: Café Touba, en: Café Touba}
aliases: [kafe Tuubaa]
summary:
  fr: Café filtre sucré au poivre de Selim, boisson des mourides devenue celle de tous les coins de rue.
  en: Sweet filter coffee with Selim pepper, the Mouride drink now found on every street corner.
type: drink
servings: 4
minutes: 15
frequency: everyday
occasions: [iftar, suhoor]
keeps: 0
art: {vessel: cup, plating: pool, sauce: frothy dark_brown, toppings: []}
ingredients:
  - 6 selim_pepper
  - 2 cloves
  - 40 g ground_coffee
  - 600 ml water
  - 50 g sugar
steps:
  - fr: Torréfiez le poivre de Selim et les clous de girofle 3 min à sec, puis réduisez-les en poudre.
    en: Dry-roast the Selim pepper and cloves for 3 min, then grind them to powder.
  - fr: Mêlez-les au café dans un filtre en tissu et versez lentement l’eau bouillante. Repassez le café une seconde fois sur le marc.
    en: Mix them with the coffee in a cloth filter and slowly pour on the boiling water. Run the coffee through the grounds a second time.
  - fr: Ajoutez le sucre et transvasez de haut d’un pot à l’autre pour faire mousser.
    en: Add the sugar and pour from a height between two jugs to raise a froth.
