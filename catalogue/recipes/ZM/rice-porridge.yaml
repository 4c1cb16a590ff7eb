title: {fr: Riz au lait du matin, en: Breakfast rice with milk}
aliases: [umupunga]
summary:
  fr: Riz parfumé de Mongu, sucré et mouillé de lait, mangé à la cuillère au petit-déjeuner.
  en: Fragrant Mongu rice, sweetened and moistened with milk, eaten with a spoon at breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
art: {vessel: clay, plating: crown, base: rice, toppings: [butter], finish: sugar}
ingredients:
  - 220 g rice
  - 550 ml water
  - 450 ml milk
  - 3 tbsp sugar
  - 15 g margarine
steps:
  - fr: Faites boire toute l’eau au riz, 15 min sur feu moyen.
    en: Let the rice drink all the water, 15 min over medium heat.
  - fr: Ajoutez la moitié du lait et le sucre, et tournez 7 min, jusqu’à ce que les grains collent.
    en: Add half the milk and the sugar, and stir for 7 min, until the grains cling.
  - fr: Enfouissez la margarine au centre des bols et versez autour le reste du lait.
    en: Bury the margarine in the middle of the bowls and pour the remaining milk around.
