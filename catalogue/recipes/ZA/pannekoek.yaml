title: {fr: Pannekoek, en: Pannekoek}
summary:
  fr: Crêpes à l’eau roulées dans le sucre à la cannelle, que l’on fait dès qu’il se met à pleuvoir.
  en: Thin pancakes rolled up with cinnamon sugar, made as soon as it starts to rain.
type: dessert
servings: 6
minutes: 65
frequency: sometimes
keeps: 1
freezes: true
art: {vessel: enamel, plating: pile, toppings: [roll gold, lime yellow], finish: spice}
ingredients:
  - 250 g wheat_flour
  - 1 tsp baking_powder
  - 2 egg
  - 550 ml water
  - 4 tbsp vegetable_oil
  - 2 tsp vinegar
  - 70 g sugar
  - 2 tsp cinnamon
  - 1 lemon
steps:
  - fr: Battez les œufs, l’eau, l’huile et le vinaigre, versez sur la farine et la levure chimique et lissez. Laissez reposer la pâte 30 min.
    en: Beat the eggs, water, oil and vinegar, pour onto the flour and baking powder and whisk smooth. Rest the batter for 30 min.
  - fr: Nappez-en à peine une poêle antiadhésive bien chaude et cuisez 1 min de chaque côté.
    en: Barely coat a hot non-stick pan with it and cook for 1 min on each side.
  - fr: Empilez les crêpes en les saupoudrant de sucre et de cannelle, qui fondent entre elles. Roulez-les et servez avec le citron en quartiers.
    en: Stack the pancakes, sprinkling each with the sugar and cinnamon, which melt between them. Roll them up and serve with lemon wedges.
