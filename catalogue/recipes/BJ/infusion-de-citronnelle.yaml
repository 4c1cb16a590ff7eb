title: {fr: Citronnelle au lait, en: Lemongrass tea with milk}
summary:
  fr: Infusion de citronnelle fraîche adoucie de lait concentré, bue le matin ou au coucher.
  en: A fresh lemongrass infusion sweetened with condensed milk, drunk in the morning or at bedtime.
type: drink
servings: 4
minutes: 18
frequency: everyday
keeps: 0
art: {vessel: cup, plating: pool, sauce: creamy cream}
ingredients:
  - 4 lemongrass | avec leurs feuilles | with their leaves
  - 1 l water
  - 5 tbsp condensed_milk
steps:
  - fr: Lavez la citronnelle, écrasez sa base et nouez-la en botte.
    en: Wash the lemongrass, bruise its base and knot it into a bundle.
  - fr: Faites-la bouillir 8 min dans l’eau, puis laissez-la 5 min sous un couvercle, jusqu’à obtenir une teinte jaune-vert.
    en: Boil it in the water for 8 min, then leave under a lid for 5 min, until yellow-green.
  - fr: Versez dans les tasses sur le lait concentré sucré et remuez.
    en: Pour into cups over the condensed milk and stir.
