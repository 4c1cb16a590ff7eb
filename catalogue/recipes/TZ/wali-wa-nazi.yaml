title: {fr: Riz au coco, en: Coconut rice}
aliases: [wali wa nazi, arroz de coco]
summary:
  fr: Riz cuit dans un lait de coco léger, qui accompagne haricots, poissons et caris tout le long de la côte.
  en: Rice cooked in thin coconut milk, served with beans, fish and curries all along the coast.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pool, base: rice cream}
ingredients:
  - 340 g rice
  - 200 ml coconut_milk
  - 450 ml water
  - 0.5 tsp salt
steps:
  - fr: Lavez le riz jusqu’à ce que l’eau de rinçage soit claire. Faites frémir le lait de coco avec l’eau et le sel, en tournant pour qu’il ne tranche pas.
    en: Wash the rice until the rinsing water runs clear. Bring the coconut milk, water and salt to a simmer, stirring so that it does not split.
  - fr: Ajoutez le riz et laissez-le boire le liquide 8 min à découvert, sur feu moyen.
    en: Add the rice and let it take up the liquid for 8 min, uncovered, over medium heat.
  - fr: Retournez-le une fois, couvrez hermétiquement et finissez 15 min sur la plus petite flamme, puis égrenez.
    en: Turn it over once, cover tightly and finish on the lowest flame for 15 min, then loosen the grains.
