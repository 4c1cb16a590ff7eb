title: {fr: Citronnelle au lait, en: Lemongrass tea with milk}
summary:
  fr: L’infusion cueillie dans la cour, adoucie de lait concentré, du matin ou du coucher.
  en: The infusion picked in the yard, sweetened with condensed milk, for morning or bedtime.
type: drink
servings: 4
minutes: 18
art: {vessel: cup, plating: pool, sauce: creamy cream, toppings: [leaves light_green]}
ingredients:
  - 4 lemongrass | avec leurs feuilles | with their leaves
  - 1 l water
  - 5 tbsp condensed_milk
steps:
  - fr: Lavez la citronnelle, écrasez sa base et nouez-la en botte.
    en: Wash the lemongrass, bruise its base and knot it into a bundle.
  - fr: Faites-la bouillir 8 min dans l’eau, puis laissez-la 5 min sous un couvercle, jusqu’à une teinte jaune-vert.
    en: Boil it in the water for 8 min, then leave under a lid for 5 min, until yellow-green.
  - fr: Versez dans les tasses sur le lait concentré sucré et remuez.
    en: Pour into cups over the condensed milk and stir.
