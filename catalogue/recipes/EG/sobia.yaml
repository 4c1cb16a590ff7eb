title: {fr: Sobia, en: Sobia}
aliases: [سوبيا]
summary:
  fr: Boisson blanche et glacée au riz et à la noix de coco, vendue en sachets avant l’iftar.
  en: An icy white rice and coconut drink, sold in bags before iftar.
type: drink
servings: 6
minutes: 80
frequency: sometimes
occasions: [iftar]
keeps: 2
art: {vessel: glass, plating: pool, sauce: frothy white, toppings: [ice, coconut]}
ingredients:
  - 35 g rice_flour
  - 600 ml water
  - 100 g sugar
  - 500 ml milk
  - 200 ml coconut_milk
  - 1 tsp vanilla_extract
steps:
  - fr: Cuisez la farine de riz, le sucre et l’eau 6 min en fouettant.
    en: Whisk the rice flour, sugar and water over the heat for 6 min.
  - fr: Ajoutez le lait, le lait de coco et la vanille, et placez 1 h 10 au réfrigérateur.
    en: Add the milk, coconut milk and vanilla, and refrigerate for 1 h 10.
  - fr: Mixez jusqu’à ce que la boisson mousse et servez aussitôt.
    en: Blend until foaming and serve at once.
