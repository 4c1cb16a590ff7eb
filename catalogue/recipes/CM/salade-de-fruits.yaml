title: {fr: Salade de fruits du Moungo, en: Moungo fruit salad}
summary:
  fr: Ananas, papaye et pastèque des plantations de Penja et de Njombé, coupés en barquettes dès le matin.
  en: Pineapple, papaya and watermelon from the Penja and Njombé plantations, cut into tubs from early morning.
type: dessert
servings: 6
minutes: 35
art: {vessel: bowl, plating: pile, toppings: [fruit_cubes orange, banana, lime]}
ingredients:
  - 0.5 pineapple
  - 1 papaya
  - 600 g watermelon
  - 2 banana
  - 3 passion_fruit
  - 1 lime
steps:
  - fr: Pelez l’ananas, la papaye et la pastèque, ôtez cœur et pépins et coupez-les en gros dés.
    en: Peel the pineapple, papaya and watermelon, remove core and seeds and cut into large dice.
  - fr: Arrosez de la pulpe des fruits de la passion et du jus de citron vert, puis placez 20 min au frais.
    en: Spoon over the passion fruit pulp and lime juice, then chill for 20 min.
  - fr: Ajoutez les bananes en rondelles juste avant de servir.
    en: Add the sliced bananas just before serving.
