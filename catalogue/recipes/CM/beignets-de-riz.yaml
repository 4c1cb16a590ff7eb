title: {fr: Beignets de riz du Nord, en: Northern rice cakes}
aliases: [wayna, massa]
summary:
  fr: Galettes de riz levées, moelleuses et un peu aigres, vendues le matin dans les rues du Nord.
  en: Soft, slightly sour raised rice cakes, sold in the morning in the streets of the North.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 145
frequency: regional
occasions: [iftar]
keeps: 1
freezes: true
goes_with: [cm-gaari, cm-chai]
advance:
  hours: 6
  fr: Mettez le riz à tremper dans de l’eau froide.
  en: Put the rice to soak in cold water.
art: {vessel: basket, plating: pile, toppings: [patty cream], finish: sugar}
ingredients:
  - 350 g short_grain_rice
  - 80 ml soured_milk
  - 1 tsp dried_yeast
  - 50 g sugar
  - 200 ml water
  - 4 tbsp vegetable_oil
steps:
  - fr: Prélevez une poignée de riz et cuisez-la 15 min à l’eau, jusqu’à ce qu’elle soit très molle.
    en: Take a handful of the rice and boil it for 15 min, until very soft.
  - fr: Mixez finement le riz cru égoutté avec l’eau mesurée et le lait caillé. Ajoutez le riz cuit, égoutté et tiédi, la levure et presque tout le sucre.
    en: Blend the drained raw rice finely with the measured water and soured milk. Add the drained, cooled cooked rice, the yeast and most of the sugar.
  - fr: Couvrez et laissez lever 1 h 30 dans un endroit chaud, jusqu’à ce que la pâte soit pleine de bulles.
    en: Cover and leave to rise for 1 h 30 somewhere warm, until the batter is full of bubbles.
  - fr: Chauffez un peu d’huile dans chaque creux d’une poêle à alvéoles, remplissez de pâte aux trois quarts et cuisez 3 min de chaque côté à feu moyen. Poudrez du reste de sucre.
    en: Heat a little oil in each hollow of a dimpled pan, fill three quarters full with batter and cook for 3 min on each side over medium heat. Dust with the remaining sugar.
