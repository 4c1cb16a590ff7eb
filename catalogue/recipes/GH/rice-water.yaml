title: {fr: Rice water, en: Rice water}
summary:
  fr: Riz très cuit dans beaucoup d’eau, sucré et lacté, pris le matin avec une tranche de pain.
  en: Rice cooked very soft in lots of water, sweet and milky, taken in the morning with a slice of bread.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pool, base: porridge white, toppings: [bread_slice]}
ingredients:
  - 140 g rice
  - 1.3 l water
  - 40 g sugar
  - 170 ml evaporated_milk
  - 4 slice sliced_bread
  - 1 pinch salt
steps:
  - fr: Laissez le riz bouillonner 30 min à découvert dans l’eau salée ; il doit rester noyé dans un liquide blanc.
    en: Let the rice bubble uncovered in the salted water for 30 min; it should stay afloat in a white liquid.
  - fr: Écrasez une partie des grains avec le dos de la louche et faites fondre le sucre.
    en: Crush some of the grains with the back of the ladle and melt in the sugar.
  - fr: Versez dans chaque bol un peu de lait concentré non sucré et accompagnez de pain de mie.
    en: Pour a little evaporated milk into each bowl and serve the sliced bread alongside.
