title: {fr: Mkatra siniya, en: Mkatra siniya}
aliases: [mkatre wa siniya]
summary:
  fr: Gâteau alvéolé de riz et de coco à la cardamome, offert aux cérémonies et mangé le matin.
  en: A honeycombed rice and coconut cake with cardamom, given at ceremonies and eaten in the morning.
type: snack
meals: [breakfast]
servings: 8
minutes: 135
frequency: sometimes
occasions: [ceremony, iftar, eid_fitr]
keeps: 3
freezes: true
advance:
  hours: 8
  fr: Faites tremper le riz dans de l’eau froide, au réfrigérateur.
  en: Soak the rice in cold water in the fridge.
art: {vessel: enamel, plating: pool, base: cake caramel, toppings: [coconut]}
ingredients:
  - 350 g rice
  - 1 tin coconut_milk
  - 170 g sugar
  - 2 tsp dried_yeast
  - 1 tsp cardamom | moulue | ground
  - 100 ml water
  - 1 tbsp vegetable_oil
steps:
  - fr: Mixez le riz égoutté 5 min avec le lait de coco, l’eau, la levure et la cardamome, jusqu’à ne plus sentir de grains.
    en: Blend the drained rice for 5 min with the coconut milk, water, yeast and cardamom, until you feel no grit.
  - fr: Ajoutez le sucre et laissez la pâte mousser 1 h 15 au tiède.
    en: Add the sugar and let the batter foam somewhere warm for 1 h 15.
  - fr: Versez dans un moule enduit d’huile et cuisez 45 min au four préchauffé à 180 °C, jusqu’à obtenir une croûte brun roux. Coupez froid.
    en: Pour into a tin coated with the oil and bake in a preheated oven at 180 °C for 45 min, to a russet crust. Cut when cold.
