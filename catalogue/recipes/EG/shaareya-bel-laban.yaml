title: {fr: Chaareya bel laban, en: Shaareya bel laban}
aliases: [vermicelles au lait égyptiens, شعرية باللبن]
summary:
  fr: Vermicelles roussis au ghee puis baignés de lait sucré, le petit-déjeuner réconfortant des enfants.
  en: Vermicelli browned in ghee and bathed in sweet milk, a comforting breakfast for children.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
art: {vessel: clay, plating: pool, base: noodles beige, toppings: []}
ingredients:
  - 180 g vermicelli
  - 1 tbsp ghee
  - 300 ml water
  - 650 ml milk
  - 4 tbsp sugar
steps:
  - fr: Remuez les vermicelles 3 min dans le ghee, jusqu’à ce qu’ils soient fauves.
    en: Stir the vermicelli in the ghee for 3 min, until tawny.
  - fr: Ajoutez l’eau avec précaution et laissez-les l’absorber 4 min.
    en: Add the water carefully and cook for 4 min, until absorbed.
  - fr: Versez le lait et le sucre, faites frémir 4 min et servez encore bien liquide.
    en: Pour in the milk and sugar, simmer for 4 min and serve while still runny.
