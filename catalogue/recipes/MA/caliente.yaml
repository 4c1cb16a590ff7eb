title: {fr: Caliente de Tanger, en: Tangier caliente}
aliases: [kalinti, kalinté, karane, كالينطي, كاران]
summary:
  fr: Flan de pois chiches vendu brûlant à la part dans les rues du Nord, à la sortie des écoles.
  en: A chickpea flan sold piping hot by the slice in northern streets when school lets out.
type: snack
servings: 6
minutes: 65
frequency: regional
keeps: 1
same_as: dz-karantika
art: {vessel: skillet, plating: pool, base: bake gold, toppings: [], finish: spice}
ingredients:
  - 250 g chickpea_flour
  - 800 ml water
  - 2 egg
  - 4 tbsp vegetable_oil
  - 1.5 tsp salt
  - 2 tsp cumin
  - 0.5 tsp chilli_powder optional
steps:
  - fr: Mixez la farine de pois chiche, l’eau, les œufs, le sel et les trois quarts de l’huile. Laissez reposer 20 min cet appareil très liquide.
    en: Blend the chickpea flour, water, eggs, salt and three quarters of the oil. Rest the very thin batter for 20 min.
  - fr: Huilez un large moule rond en métal et versez-y la pâte sur la hauteur d’un pouce.
    en: Oil a wide round metal tin and pour in the batter to the depth of a thumb’s width.
  - fr: "Enfournez 35 min à 220 °C (four préchauffé) : le dessus doit se tacher de brun et le cœur rester tendre."
    en: Bake in a preheated oven at 220 °C for 35 min; the top should be blotched brown and the centre still soft.
  - fr: Découpez à la spatule et poudrez chaque part de cumin et de piment.
    en: Cut with a spatula and dust each slice with the cumin and chilli powder.
