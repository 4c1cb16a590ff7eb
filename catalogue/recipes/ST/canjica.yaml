title: {fr: Canjica, en: Canjica}
aliases: [canjica de milho]
summary:
  fr: Bouillie sucrée de maïs concassé à la cannelle, ici au lait de coco, prise le matin ou en dessert.
  en: A sweet porridge of cracked maize and cinnamon, made here with coconut milk, eaten in the morning or as a pudding.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 100
frequency: sometimes
keeps: 2
advance:
  hours: 8
  fr: Lavez le maïs concassé et laissez-le dans l’eau pour la nuit.
  en: Wash the samp and leave it in water for the night.
art: {vessel: clay, plating: pool, base: beans cream, sauce: creamy white, toppings: [cinnamon]}
ingredients:
  - 280 g samp
  - 300 ml coconut_milk
  - 90 g sugar
  - 1 cinnamon_stick
  - 1.5 l water
steps:
  - fr: Égouttez le maïs et faites-le cuire 1 h 15 dans l’eau avec la cannelle, jusqu’à ce qu’il s’écrase entre deux doigts.
    en: Drain the samp and cook it for 1 h 15 in the water with the cinnamon, until it squashes between two fingers.
  - fr: Ajoutez le lait de coco et le sucre.
    en: Add the coconut milk and sugar.
  - fr: Remuez 18 min à petit feu, le temps que le liquide nappe les grains, et servez tiède.
    en: Stir for 18 min over a low flame, until the liquid coats the grains, and serve warm.
