title: {fr: Thé à la citronnelle et pain, en: Lemongrass tea and bread}
aliases: [tchai]
summary:
  fr: Thé parfumé à la citronnelle et au gingembre, blanchi au lait concentré, où l’on trempe le pain du matin.
  en: Tea scented with lemongrass and ginger and whitened with condensed milk, for dunking the morning bread.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
art: {vessel: cup, plating: pool, sauce: frothy caramel, toppings: [bread_slice]}
ingredients:
  - 2 lemongrass
  - 10 g ginger | écrasé | bruised
  - 1 l water
  - 3 tsp black_tea
  - 120 g condensed_milk
  - 1.5 baguette
steps:
  - fr: Nouez la citronnelle et faites-la bouillir 7 min dans l’eau avec le gingembre.
    en: Knot the lemongrass and boil it in the water with the ginger for 7 min.
  - fr: Éteignez, ajoutez le thé noir et filtrez au bout de 3 min sur le lait concentré, réparti dans les tasses.
    en: Turn off the heat, add the black tea and after 3 min strain onto the condensed milk, shared between the cups.
  - fr: Coupez la baguette en longs morceaux à tremper.
    en: Cut the baguette into long pieces for dunking.
