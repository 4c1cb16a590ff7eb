title: {fr: Mkate wa sinia, en: Mkate wa sinia}
aliases: [mkate wa kumimina]
summary:
  fr: Gâteau spongieux de riz et de coco, découpé en parts pour le thé et les soirs de ramadan.
  en: A spongy rice and coconut cake, cut into wedges for tea and Ramadan evenings.
type: snack
meals: [breakfast]
servings: 8
minutes: 130
frequency: regional
occasions: [iftar, eid_fitr]
keeps: 3
freezes: true
goes_with: [ke-chai]
same_as: km-mkatra-siniya
advance:
  hours: 8
  fr: Laissez le riz ramollir toute la nuit dans l’eau froide, au réfrigérateur.
  en: Leave the rice to soften overnight in cold water in the fridge.
art: {vessel: enamel, plating: pool, base: cake gold, toppings: [coconut]}
ingredients:
  - 350 g rice
  - 400 ml coconut_milk
  - 2 tsp dried_yeast
  - 1 tsp cardamom | moulue | ground
  - 140 g sugar
  - 1 egg | le blanc | white only
  - 1 tbsp vegetable_oil
steps:
  - fr: Mixez le riz égoutté avec le lait de coco, la levure et la cardamome, jusqu’à ne plus sentir de grain entre les doigts.
    en: Blend the drained rice with the coconut milk, yeast and cardamom until you feel no grit between your fingers.
  - fr: Laissez doubler 1 h, puis incorporez le sucre et le blanc d’œuf.
    en: Leave to double for 1 h, then stir in the sugar and egg white.
  - fr: Coulez dans un moule chaud enduit d’huile et cuisez 40 min au four préchauffé à 180 °C ; le dessus doit être bien roux.
    en: Pour into a hot tin coated with the oil and bake in a preheated oven at 180 °C for 40 min; the top should be well browned.
  - fr: Laissez refroidir avant de trancher, sinon la mie colle au couteau.
    en: Cool before slicing, or the crumb will stick to the knife.
