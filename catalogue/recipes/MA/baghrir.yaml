title: {fr: Baghrir, en: Baghrir}
aliases: [crêpes mille trous, beghrir, thousand-hole pancakes, بغرير]
summary:
  fr: Crêpes de semoule aux mille trous, cuites d’un seul côté, qui boivent le beurre et le miel du matin.
  en: Thousand-hole semolina pancakes, cooked on one side, that soak up the morning’s butter and honey.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 75
frequency: everyday
occasions: [iftar, suhoor, eid_fitr]
keeps: 2
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: clay, plating: pile, toppings: [round_pancake cream, butter], finish: syrup}
ingredients:
  - 300 g fine_semolina
  - 70 g wheat_flour
  - 2 tsp dried_yeast
  - 1 sachet baking_powder
  - 0.5 tsp salt
  - 620 ml water | tiède | warm
  - 45 g butter
  - 4 tbsp honey
steps:
  - fr: Mixez 2 min la semoule, la farine, la levure boulangère, le sel et l’eau. Ajoutez la levure chimique et mixez encore un instant.
    en: Blend the semolina, flour, yeast, salt and water for 2 min. Add the baking powder and blend briefly again.
  - fr: Couvrez et attendez 25 min que la surface mousse.
    en: Cover and wait 25 min for the surface to froth.
  - fr: Versez une petite louche dans une poêle antiadhésive sèche, à feu moyen. Cuisez 2 min sans retourner, jusqu’à ce que le dessus soit mat et criblé de trous.
    en: Pour a small ladleful into a dry non-stick pan over medium heat. Cook for 2 min without turning, until the top is matt and full of holes.
  - fr: Étalez les crêpes sur un linge sans les empiler, puis arrosez-les du beurre fondu avec le miel.
    en: Lay the pancakes on a cloth without stacking, then pour over the butter melted with the honey.
