title: {fr: Beignets de banane au riz, en: Banana and rice fritters}
summary:
  fr: Des bananes trop mûres, liées à la farine de riz et frites pour le matin ou le goûter.
  en: Overripe bananas, bound with rice flour and fried for the morning or teatime.
type: snack
meals: [breakfast]
servings: 4
minutes: 50
frequency: sometimes
occasions: [iftar]
keeps: 0
art: {vessel: basket, plating: pile, toppings: [patty brown, banana]}
ingredients:
  - 4 banana | très mûres | very ripe
  - 170 g rice_flour
  - 2 tbsp sugar
  - 10 g ginger | râpé | grated
  - 500 ml vegetable_oil for_frying
  - 1 pinch salt
steps:
  - fr: Pilez les bananes avec le gingembre, le sucre et le sel, puis avec la farine de riz.
    en: Pound the bananas with the ginger, sugar and salt, then with the rice flour.
  - fr: Attendez 20 min que le riz s’attendrisse ; la pâte doit tomber lourdement de la cuillère.
    en: Wait 20 min for the rice to soften; the batter should drop heavily from the spoon.
  - fr: Faites glisser des palets dans l’huile à 165 °C et cuisez-les 3 min de chaque côté par fournée, jusqu’à ce qu’ils soient acajou. Égouttez bien.
    en: Slide flat spoonfuls into the oil at 165 °C and cook for 3 min a side per batch, until mahogany. Drain well.
