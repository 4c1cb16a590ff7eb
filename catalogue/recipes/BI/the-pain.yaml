title: {fr: Thé au lait et pain, en: Milky tea and bread}
aliases: [icayi n’umukate]
summary:
  fr: Thé de Teza bien sucré et pain à tremper, le petit-déjeuner des matins de travail en ville.
  en: Well-sweetened Teza tea and bread for dunking, breakfast on working mornings in town.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 12
frequency: everyday
keeps: 0
art: {vessel: cup, plating: pool, sauce: creamy tan, toppings: [bun]}
ingredients:
  - 600 ml water
  - 4 tsp black_tea
  - 400 ml milk
  - 3 tbsp sugar
  - 4 bread_roll
  - 30 g margarine optional
steps:
  - fr: Faites bouillir l’eau avec le thé noir 2 min, ajoutez le lait et le sucre et attendez que cela remonte.
    en: Boil the water with the black tea for 2 min, add the milk and sugar and wait for it to climb again.
  - fr: Fendez les petits pains et tartinez-les de margarine.
    en: Split the bread rolls and spread them with the margarine.
  - fr: Passez le thé dans de grandes tasses et trempez-y le pain.
    en: Strain the tea into big cups and dunk the bread in it.
