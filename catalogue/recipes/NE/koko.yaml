title: {fr: Koko, en: Koko}
aliases: [bouillie de mil, kounou]
summary:
  fr: La bouillie de mil épicée du matin et du ramadan, ici acidulée au tamarin plutôt que fermentée.
  en: The spiced millet porridge of mornings and Ramadan, here soured with tamarind rather than fermented.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
goes_with: [ne-kekena]
same_as: gh-hausa-koko
art: {vessel: calabash, plating: pool, base: porridge tan}
ingredients:
  - 190 g millet_flour
  - 1.4 l water
  - 15 g ginger | écrasé | crushed
  - 3 cloves
  - 20 g tamarind
  - 60 g sugar
steps:
  - fr: Faites bouillir 5 min les trois quarts de l’eau avec le gingembre, les clous de girofle et le tamarin, puis filtrez et remettez sur le feu.
    en: Boil three quarters of the water with the ginger, cloves and tamarind for 5 min, then strain and return to the heat.
  - fr: "Liez avec la farine de mil délayée dans le reste d’eau froide. Fouettez 7 min à feu doux : le koko doit rester buvable."
    en: Thicken with the millet flour, slaked in the remaining cold water. Whisk on low heat for 7 min; the koko should stay drinkable.
  - fr: Versez dans de grands gobelets et ajoutez le sucre.
    en: Pour into large mugs and add the sugar.
