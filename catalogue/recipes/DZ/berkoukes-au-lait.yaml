title: {fr: Berkoukes au lait, en: Berkoukes in milk}
aliases: [berkoukes bel hlib, aïch bel hlib]
summary:
  fr: Gros grains de semoule cuits dans le lait, un bol chaud des matins et des soirs d’hiver dans l’Ouest.
  en: Large semolina pearls cooked in milk, a warm bowl for winter mornings and evenings in the west.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
art: {vessel: calabash, plating: pool, sauce: beans cream, toppings: [butter], finish: syrup}
ingredients:
  - 200 g berkoukes
  - 500 ml water
  - 600 ml milk
  - 15 g butter
  - 2 tbsp honey
  - 0.5 tsp salt
steps:
  - fr: Faites bouillir l’eau avec le sel et cuisez-y le berkoukes 12 min, jusqu’à ce qu’il l’ait presque bue.
    en: Boil the water with the salt and cook the berkoukes in it for 12 min, until nearly absorbed.
  - fr: Ajoutez le lait et baissez le feu.
    en: Add the milk and turn down the heat.
  - fr: "Remuez de temps en temps pendant 12 min : les grains doivent être fondants dans un lait épaissi."
    en: "Stir now and then for 12 min: the pearls should be soft in thickened milk."
  - fr: Laissez fondre le beurre et le miel au centre de chaque bol.
    en: Let the butter and honey melt in the centre of each bowl.
