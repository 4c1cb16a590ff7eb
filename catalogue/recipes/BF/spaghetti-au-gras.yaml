title: {fr: Spaghetti au gras, en: One-pot tomato spaghetti}
aliases: [macaroni au gras]
summary:
  fr: Pâtes cuites directement dans leur sauce, le dîner des célibataires de Ouagadougou.
  en: Pasta cooked right in its sauce, the bachelor’s dinner in Ouagadougou.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: pool, base: noodles orange, toppings: [onion, pepper green], finish: herbs}
ingredients:
  - 380 g spaghetti
  - 1 onion | haché | chopped
  - 1 green_pepper | haché | chopped
  - 70 g tomato_paste
  - 2 clove garlic | écrasées | crushed
  - 1 vegetable_stock_cube
  - 3 spring_onion
  - 3 tbsp vegetable_oil
  - 950 ml water
steps:
  - fr: Faites frire l’oignon, le poivron, l’ail et le concentré de tomate 5 min dans l’huile, jusqu’à ce qu’elle rougisse.
    en: Fry the onion, green pepper, garlic and tomato purée for 5 min in the oil, until it turns red.
  - fr: Versez l’eau, ajoutez le cube et, à l’ébullition, les spaghettis brisés en trois.
    en: Pour in the water, add the stock cube and, once boiling, the spaghetti broken in three.
  - fr: Cuisez 12 min à découvert, à feu moyen, en remuant souvent, jusqu’à ce qu’il ne reste plus de liquide. Parsemez d’oignons verts hachés.
    en: Cook uncovered over medium heat for 12 min, stirring often, until no liquid remains. Scatter with chopped spring onions.
