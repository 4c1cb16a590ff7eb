title: {fr: Chai ya mchaichai, en: Chai ya mchaichai}
aliases: [chai ya rangi]
summary:
  fr: Thé sans lait à la citronnelle du jardin et au gingembre, bu au réveil à Zanzibar.
  en: Milkless tea with garden lemongrass and ginger, drunk on waking in Zanzibar.
type: drink
servings: 4
minutes: 15
frequency: everyday
occasions: [iftar, suhoor]
keeps: 0
art: {vessel: cup, plating: pool, sauce: clear caramel, toppings: [leaves]}
ingredients:
  - 3 lemongrass
  - 20 g ginger
  - 1 l water
  - 2 tsp black_tea
  - 3 tbsp sugar
steps:
  - fr: Écrasez la citronnelle et le gingembre sous le plat d’un couteau.
    en: Flatten the lemongrass and ginger under the side of a knife.
  - fr: Faites-les bouillir dans l’eau 9 min, jusqu’à ce qu’elle jaunisse.
    en: Boil them in the water for 9 min, until it turns yellow.
  - fr: Ajoutez le thé noir et le sucre, éteignez et filtrez au bout de 2 min.
    en: Add the black tea and sugar, switch off and strain after 2 min.
