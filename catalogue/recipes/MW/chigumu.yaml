title: {fr: Chigumu, en: Chigumu}
aliases: [chikondamoyo]
summary:
  fr: Gâteau dense de maïs et de banane, cuit entre deux feux de braise et vendu en parts pour le petit-déjeuner.
  en: A dense maize and banana cake, baked with coals above and below and sold in wedges for breakfast.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 65
frequency: everyday
keeps: 3
freezes: true
art: {vessel: leaf, plating: pool, base: cake caramel, toppings: [banana]}
ingredients:
  - 5 banana | très mûres | very ripe
  - 300 g maize_flour
  - 50 g sugar
  - 1 tsp bicarbonate
  - 200 ml water | tiède | lukewarm
  - 2 tbsp vegetable_oil
steps:
  - fr: Écrasez les bananes jusqu’à ce qu’elles soient liquides, puis mêlez-y le sucre, l’eau et la moitié de l’huile.
    en: Mash the bananas until liquid, then mix in the sugar, water and half the oil.
  - fr: Ajoutez la farine de maïs et le bicarbonate, et versez dans un moule graissé avec le reste de l’huile.
    en: Add the maize flour and bicarbonate, and pour into a tin greased with the remaining oil.
  - fr: Cuisez 45 min au four préchauffé à 180 °C, jusqu’à ce que les bords se décollent. Coupez après 10 min de repos.
    en: Bake in a preheated oven at 180 °C for 45 min, until the edges pull away. Cut after resting for 10 min.
