title: {fr: Thé au lait et tartines, en: Milky tea and bread}
summary:
  fr: Du thé bien sucré et d’épaisses tartines, le matin et souvent encore le soir au village.
  en: Sweet tea and thick slices of bread, in the morning and often again at night in the village.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
same_as: bi-the-pain
art: {vessel: enamel, plating: pile, toppings: [bread_slice, butter]}
ingredients:
  - 3 sachet black_tea
  - 850 ml water
  - 250 ml milk
  - 3 tbsp sugar
  - 12 slice sliced_bread
  - 40 g margarine
steps:
  - fr: Laissez le thé frémir 3 min dans la bouilloire avec l’eau, et chauffez le lait à part.
    en: Let the tea simmer in the kettle with the water for 3 min, and warm the milk separately.
  - fr: Remplissez les tasses de thé, puis de lait, et ajoutez le sucre. Faites passer le pain de mie couvert de margarine.
    en: Fill the cups with tea, then milk, and add the sugar. Hand round the bread, covered with the margarine.
