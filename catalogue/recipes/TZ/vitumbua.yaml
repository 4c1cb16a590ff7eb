title: {fr: Vitumbua, en: Vitumbua}
aliases: [kitumbua]
summary:
  fr: Petits palets bombés de riz et de coco, cuits à l’aube sur le pas des portes.
  en: Plump little rice and coconut cakes, cooked on doorsteps at dawn.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 95
frequency: everyday
occasions: [iftar]
keeps: 1
freezes: true
goes_with: [tz-chai-ya-mchaichai]
advance:
  hours: 8
  fr: Mettez le riz à tremper au frais, jusqu’à ce qu’il casse sous l’ongle.
  en: Soak the rice in the fridge until it breaks under a fingernail.
art: {vessel: basket, plating: pile, toppings: [bun gold]}
ingredients:
  - 300 g rice
  - 280 ml coconut_milk
  - 1.5 tsp dried_yeast
  - 80 g sugar
  - 0.5 tsp cardamom | moulue | ground
  - 4 tbsp vegetable_oil
steps:
  - fr: Égouttez le riz et broyez-le au mixeur avec le lait de coco, la levure, le sucre et la cardamome, en pâte lisse.
    en: Drain the rice and grind it in a blender with the coconut milk, yeast, sugar and cardamom to a smooth batter.
  - fr: Attendez 1 h qu’elle se couvre de bulles.
    en: Wait 1 h for it to fill with bubbles.
  - fr: Chauffez une poêle à alvéoles, mettez un peu d’huile dans chaque creux et remplissez aux trois quarts.
    en: Heat a dimpled pan, put a little oil in each hollow and fill three-quarters full.
  - fr: Après 3 min à feu moyen, basculez-les avec une pique et dorez l’autre côté 3 min.
    en: After 3 min over medium heat, tip them over with a skewer and brown the other side for 3 min.
