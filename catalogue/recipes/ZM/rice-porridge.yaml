title: {fr: Riz au lait du matin, en: Breakfast rice with milk}
summary:
  fr: Riz sucré et mouillé de lait, mangé à la cuillère au petit-déjeuner.
  en: Rice sweetened and moistened with milk, eaten with a spoon at breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: clay, plating: crown, base: rice, toppings: [butter], finish: sugar}
ingredients:
  - 220 g rice
  - 550 ml water
  - 450 ml milk
  - 3 tbsp sugar
  - 15 g margarine
steps:
  - fr: Cuisez le riz dans l’eau 15 min à couvert, à feu doux, jusqu’à ce qu’il l’ait toute absorbée.
    en: Cook the rice in the water, covered, over low heat for 15 min, until it has all been absorbed.
  - fr: Ajoutez la moitié du lait et le sucre, et tournez 7 min, jusqu’à ce que les grains collent.
    en: Add half the milk and the sugar, and stir for 7 min, until the grains cling.
  - fr: Enfouissez la margarine au centre des bols et versez autour le reste du lait.
    en: Bury the margarine in the middle of the bowls and pour the remaining milk around.
