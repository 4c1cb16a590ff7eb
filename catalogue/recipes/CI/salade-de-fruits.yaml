title: {fr: Salade de fruits à la passion, en: Fruit salad with passion fruit}
summary:
  fr: Ananas, papaye et mangue arrosés de fruit de la passion, pour finir un repas de fête.
  en: Pineapple, papaya and mango dressed with passion fruit, to end a celebration meal.
type: dessert
servings: 6
minutes: 45
frequency: sometimes
keeps: 1
art: {vessel: bowl, plating: pile, toppings: [fruit_cubes yellow, fruit_cubes orange, lime]}
ingredients:
  - 0.5 pineapple
  - 0.5 papaya
  - 2 mango
  - 4 passion_fruit
  - 1 lime
  - 1 sachet vanilla_sugar
steps:
  - fr: Pelez l’ananas, la papaye et les mangues et coupez-les en cubes au-dessus du saladier pour garder le jus.
    en: Peel the pineapple, papaya and mangoes and cube them over the bowl to catch the juice.
  - fr: Battez la pulpe des fruits de la passion avec le jus de citron vert et le sucre vanillé.
    en: Beat the passion fruit pulp with the lime juice and vanilla sugar.
  - fr: Versez sur les fruits, retournez-les délicatement et réfrigérez 30 min.
    en: Pour over the fruit, turn gently and refrigerate for 30 min.
