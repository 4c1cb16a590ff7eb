title: {fr: Couscous au gras, en: One-pot tomato couscous}
aliases: [couscous gras, couscous arabe au gras]
summary:
  fr: Couscous de blé gonflé à même une sauce tomate aux légumes, le dîner des citadins qui rentrent tard.
  en: Wheat couscous steeped in a tomato and vegetable sauce, dinner for townspeople who get home late.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
art: {vessel: pot, plating: crown, base: couscous orange, toppings: [cabbage, carrot, chilli green]}
ingredients:
  - 340 g couscous | précuit | instant
  - 1 onion
  - 2 carrot
  - 200 g cabbage
  - 1 green_chilli optional
  - 3 tbsp tomato_paste
  - 1 vegetable_stock_cube
  - 4 tbsp vegetable_oil
  - 500 ml water | bouillante | boiling
  - salt
steps:
  - fr: Hachez l’oignon, râpez gros les carottes pelées et taillez le chou en fins rubans.
    en: Chop the onion, coarsely grate the peeled carrots and cut the cabbage into fine ribbons.
  - fr: Faites frire l’oignon et le concentré de tomate 4 min dans l’huile, à feu moyen, jusqu’à ce que celle-ci rougisse.
    en: Fry the onion and tomato purée in the oil for 4 min over medium heat, until the oil turns red.
  - fr: Ajoutez les carottes, le chou, le piment fendu, le cube de bouillon, l’eau et un peu de sel. Faites bouillir 6 min à couvert.
    en: Add the carrots, cabbage, slit chilli, stock cube, water and a little salt. Boil for 6 min with the lid on.
  - fr: Éteignez, versez le couscous, remuez et refermez 7 min, le temps qu’il boive toute la sauce. Égrenez avant de servir.
    en: Turn off the heat, pour in the couscous, stir and cover again for 7 min, until it has absorbed all the sauce. Fork through before serving.
