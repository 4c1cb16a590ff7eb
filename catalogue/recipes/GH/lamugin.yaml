title: {fr: Lamugin, en: Lamugin}
aliases: [lamugee, lamugine, lamurji]
summary:
  fr: Boisson trouble de riz et de gingembre, sans alcool, des baptêmes et mariages musulmans.
  en: A cloudy, alcohol-free rice and ginger drink for Muslim naming days and weddings.
type: drink
servings: 6
minutes: 100
frequency: regional
occasions: [iftar, ceremony]
keeps: 2
art: {vessel: glass, plating: pool, sauce: smooth cream, toppings: [lime yellow, ice]}
ingredients:
  - 3 tbsp rice_flour
  - 100 g ginger
  - 6 cloves
  - 1 lemon
  - 100 g sugar
  - 1.5 l water
steps:
  - fr: Cuisez la farine de riz et le sucre 4 min dans un tiers de l’eau, en fouettant.
    en: Cook the rice flour and sugar in a third of the water for 4 min, whisking.
  - fr: Broyez le gingembre et les clous de girofle avec l’eau restante et réunissez les deux liquides.
    en: Grind the ginger and cloves with the remaining water and combine the two liquids.
  - fr: Passez dans un linge, ajoutez le jus de citron et laissez 1 h 30 au réfrigérateur.
    en: Pass through a cloth, add the lemon juice and leave in the fridge for 1 h 30.
