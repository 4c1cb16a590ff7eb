title: {fr: Alouda, en: Alouda}
summary:
  fr: Lait glacé à la vanille et à la rose du marché de Port-Louis, où des perles de tapioca remplacent ici les graines de basilic.
  en: The iced vanilla and rose milk of Port Louis market, with tapioca pearls standing in here for basil seeds.
type: drink
servings: 4
minutes: 30
frequency: sometimes
occasions: [iftar]
keeps: 1
art: {vessel: glass, plating: pool, sauce: frothy cream, toppings: [ice]}
ingredients:
  - 30 g tapioca | très petites | very small
  - 750 ml milk | très froid | very cold
  - 4 tbsp condensed_milk
  - 1 tsp vanilla_extract
  - 2 tsp rose_water
  - 8 ice | en cubes | cubes
steps:
  - fr: Cuisez les perles de tapioca 20 min à l’eau bouillante, jusqu’à transparence, et rincez-les à froid.
    en: Boil the tapioca pearls for 20 min, until clear, and rinse them cold.
  - fr: Faites mousser le lait avec le lait concentré, la vanille et l’eau de rose.
    en: Froth the milk with the condensed milk, vanilla and rose water.
  - fr: Mettez les perles et les glaçons dans les verres et versez de haut.
    en: Put the pearls and ice in glasses and pour from a height.
