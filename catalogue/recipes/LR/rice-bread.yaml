title: {fr: Rice bread, en: Liberian rice bread}
summary:
  fr: Gâteau grenu de riz et de banane au gingembre, sans blé, coupé en carrés pour le petit-déjeuner.
  en: A grainy rice and banana cake with ginger and no wheat, cut into squares for breakfast.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 75
frequency: everyday
keeps: 3
freezes: true
art: {vessel: board, plating: pile, toppings: [square caramel, banana]}
ingredients:
  - 320 g rice_flour | grossière | coarse
  - 5 banana | très mûres | very ripe
  - 2 egg
  - 70 g sugar
  - 6 tbsp vegetable_oil
  - 200 ml water
  - 20 g ginger | râpé | grated
  - 1 tsp bicarbonate
  - 0.5 tsp nutmeg
steps:
  - fr: Écrasez les bananes et battez-les avec les œufs, le sucre, l’huile, l’eau, le gingembre et la muscade.
    en: Mash the bananas and beat with the eggs, sugar, oil, water, ginger and nutmeg.
  - fr: Ajoutez la farine de riz et laissez-la s’imbiber 15 min, puis mêlez-y le bicarbonate.
    en: Add the rice flour and let it soak for 15 min, then mix in the bicarbonate.
  - fr: Cuisez 45 min au four préchauffé à 185 °C dans un moule carré chemisé, jusqu’à ce que le dessus soit brun et ferme. Coupez une fois tiède.
    en: Bake in a lined square tin in a preheated oven at 185 °C for 45 min, until the top is brown and firm. Cut when just warm.
