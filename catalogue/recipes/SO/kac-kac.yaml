title: {fr: Kac kac, en: Kac kac}
aliases: [kackac]
summary:
  fr: Petits carrés de pâte frits, denses et peu sucrés, gardés en boîte pour le thé du matin.
  en: Small, dense, barely sweet squares of fried dough, kept in a tin for morning tea.
type: snack
meals: [breakfast]
servings: 8
minutes: 60
frequency: sometimes
occasions: [iftar]
keeps: 5
goes_with: [so-shaah]
art: {vessel: basket, plating: pile, toppings: [square caramel]}
ingredients:
  - 380 g wheat_flour
  - 90 g sugar
  - 2 tsp baking_powder
  - 0.5 tsp cardamom | moulue | ground
  - 60 g butter | fondu | melted
  - 2 egg
  - 70 ml milk
  - 600 ml vegetable_oil for_frying
steps:
  - fr: Versez le beurre chaud sur la farine, le sucre, la levure chimique et la cardamome, puis liez avec les œufs et le lait.
    en: Pour the hot butter onto the flour, sugar, baking powder and cardamom, then bind with the eggs and milk.
  - fr: Laissez reposer 20 min, étalez sur 8 mm et découpez des carrés de 4 cm.
    en: Rest for 20 min, roll to 8 mm and cut 4 cm squares.
  - fr: Cuisez-les 5 min par fournée dans l’huile à 165 °C, jusqu’à ce qu’ils se fendillent et brunissent.
    en: Cook in the oil at 165 °C for 5 min per batch, until they crack and brown.
