title: {fr: Lben, en: Lben}
aliases: [leben, verre de lben, لبن]
summary:
  fr: Le lait fermenté du crémier, bu bien frais avec le couscous dans tout le Maghreb.
  en: Buttermilk from the dairy shop, drunk very cold with couscous all over the Maghreb.
type: drink
servings: 4
minutes: 5
frequency: everyday
occasions: [suhoor]
keeps: 2
art: {vessel: glass, plating: pool, sauce: frothy white, toppings: []}
ingredients:
  - 800 ml buttermilk | bien froid | very cold
  - 1 pinch salt optional
steps:
  - fr: Secouez le lait fermenté avec le sel dans une bouteille fermée, jusqu’à ce qu’il soit lisse et un peu mousseux.
    en: Shake the buttermilk with the salt in a closed bottle until smooth and a little frothy.
  - fr: Versez-le dans des verres ou des bols au moment où le plat arrive.
    en: Pour it into glasses or bowls just as the dish arrives.
