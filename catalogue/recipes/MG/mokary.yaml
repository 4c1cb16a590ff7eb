title: {fr: Mokary au coco, en: Coconut mokary}
aliases: [mokary vary]
summary:
  fr: Galettes de riz au lait de coco de la côte nord-ouest, cuites devant les maisons au lever du soleil.
  en: Rice and coconut cakes of the north-west coast, cooked outside the house at sunrise.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 140
frequency: regional
occasions: [iftar]
keeps: 1
freezes: true
art: {vessel: leaf, plating: pile, toppings: [round_pancake gold, coconut]}
ingredients:
  - 300 g rice_flour
  - 250 ml coconut_milk
  - 200 ml water
  - 70 g sugar
  - 1.5 tsp dried_yeast
  - 0.25 tsp cardamom | moulue | ground
  - 1 tbsp vegetable_oil
steps:
  - fr: Épaississez 3 min sur le feu un dixième de la farine de riz avec l’eau et laissez tiédir.
    en: Thicken a tenth of the rice flour with the water over the heat for 3 min and let it cool to lukewarm.
  - fr: Ajoutez le lait de coco, le reste de farine, le sucre, la levure et la cardamome. Laissez lever 1 h 30.
    en: Add the coconut milk, remaining flour, sugar, yeast and cardamom. Leave to rise for 1 h 30.
  - fr: Versez un doigt de pâte dans une toute petite poêle passée à l’huile et laissez cuire à couvert 4 min à feu doux.
    en: Pour a finger’s depth of batter into a very small pan wiped with oil and cook, covered, for 4 min over low heat.
  - fr: Retournez quand le dessus est mat et cuisez l’autre face 2 min.
    en: Flip when the top is matt and give the other side 2 min.
