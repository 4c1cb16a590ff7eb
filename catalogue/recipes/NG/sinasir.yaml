title: {fr: Sinasir, en: Sinasir}
summary:
  fr: Grande crêpe de riz alvéolée du Borno, cuite d’un seul côté et arrosée de miel le matin.
  en: Borno’s large, lacy rice pancake, cooked on one side only and drizzled with honey in the morning.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 130
frequency: regional
occasions: [eid_fitr, ceremony]
keeps: 1
freezes: true
advance:
  hours: 6
  fr: Lavez le riz et laissez-le ramollir dans une grande jatte d’eau.
  en: Wash the rice and leave it to soften in a large bowl of water.
art: {vessel: clay, plating: pile, toppings: [round_pancake white], finish: syrup}
ingredients:
  - 380 g short_grain_rice
  - 450 ml water
  - 4 tbsp soured_milk
  - 1 tsp dried_yeast
  - 1 pinch potash
  - 2 tbsp vegetable_oil
  - 5 tbsp honey
  - 1 pinch salt
steps:
  - fr: Égouttez le riz et broyez-le longuement avec l’eau et le lait caillé ; la pâte doit être fluide et douce entre les doigts.
    en: Drain the rice and grind it at length with the water and soured milk; the batter should be runny and silky between the fingers.
  - fr: Mêlez-y la levure, couvrez et attendez 1 h 30. Ajoutez alors le sel et la potasse, qui adoucit l’acidité.
    en: Mix in the yeast, cover and wait 1 h 30. Then add the salt and the potash, which softens the sourness.
  - fr: Passez un voile d’huile dans une poêle, étalez-y une couche de pâte et couvrez.
    en: Wipe a pan with a film of oil, spread a layer of batter in it and cover.
  - fr: Cuisez 3 min à feu doux sans retourner, jusqu’à ce que le dessus soit sec et plein de trous. Empilez les crêpes et nappez-les de miel.
    en: Cook over low heat for 3 min without flipping, until the top is dry and full of holes. Stack the pancakes and pour the honey over.
