title: {fr: Vibibi, en: Vibibi}
aliases: [chila]
summary:
  fr: Crêpes levées de riz et de coco, blanches et trouées, des matins de Pemba et d’Unguja.
  en: Raised rice and coconut pancakes, white and full of holes, for mornings on Pemba and Unguja.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 75
frequency: regional
occasions: [iftar]
keeps: 1
freezes: true
goes_with: [tz-chai-ya-mchaichai]
art: {vessel: clay, plating: pile, toppings: [round_pancake white, coconut]}
ingredients:
  - 210 g rice_flour
  - 1 tsp dried_yeast
  - 180 ml coconut_milk
  - 170 ml water | tiède | lukewarm
  - 45 g sugar
  - 2 tsp vegetable_oil
steps:
  - fr: Fouettez la farine de riz, la levure, le lait de coco et l’eau, et laissez mousser 45 min près d’une source de chaleur.
    en: Whisk the rice flour, yeast, coconut milk and water, and leave near some warmth for 45 min to froth.
  - fr: Incorporez le sucre délicatement, pour garder les bulles.
    en: Fold in the sugar gently, to keep the bubbles.
  - fr: Versez de petits ronds épais dans une poêle passée à l’huile, laissez cuire à couvert 2 min à feu doux, puis retournez 1 min.
    en: Pour small thick rounds into a pan brushed with the oil, cover over low heat for 2 min, then flip for 1 min.
