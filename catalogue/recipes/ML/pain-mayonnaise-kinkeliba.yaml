title: {fr: Pain mayonnaise et kinkéliba, en: Mayonnaise bread with kinkeliba}
summary:
  fr: Du pain tartiné de mayonnaise chez le boutiquier, avec la tisane sucrée qui remplace le café.
  en: Bread spread with mayonnaise at the corner shop, with the sweet herbal tea that stands in for coffee.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
occasions: [iftar]
keeps: 0
same_as: gn-pain-mayonnaise
art: {vessel: board, plating: pile, toppings: [sandwich]}
ingredients:
  - 15 g kinkeliba
  - 1.1 l water
  - 50 g sugar
  - 1.5 baguette
  - 4 tbsp mayonnaise
steps:
  - fr: Dépoussiérez le kinkéliba sous le robinet et laissez-le bouillir 12 min dans l’eau.
    en: Rinse the dust off the kinkeliba and let it boil in the water for 12 min.
  - fr: Pendant ce temps, ouvrez les baguettes et étalez la mayonnaise sur la mie, en couche mince.
    en: Meanwhile, open the baguettes and spread the mayonnaise thinly over the crumb.
  - fr: Passez la tisane, faites-y fondre le sucre et buvez-la avec le pain.
    en: Strain the infusion, melt the sugar in it and drink it with the bread.
