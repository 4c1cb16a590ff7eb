title: {fr: Beignets dougoub, en: Millet fritters (dougoub)}
aliases: [beñe dugub, beignets de mil]
summary:
  fr: Petits beignets de mil à la croûte craquante, distribués aux baptêmes et vendus au bord des routes.
  en: Small millet fritters with a crackly crust, handed out at naming days and sold by the roadside.
type: snack
meals: [breakfast]
servings: 6
minutes: 60
frequency: everyday
occasions: [ceremony, iftar]
keeps: 2
goes_with: [sn-kinkeliba, sn-cafe-touba]
art: {vessel: basket, plating: pile, toppings: [fritter brown]}
ingredients:
  - 250 g millet_flour
  - 100 g wheat_flour
  - 100 g sugar
  - 1.5 tsp baking_powder
  - 1 egg
  - 180 ml soured_milk
  - 1 tsp orange_blossom_water
  - 600 ml vegetable_oil for_frying
steps:
  - fr: Mélangez la farine de mil, la farine de blé, le sucre et la levure chimique.
    en: Mix the millet flour, wheat flour, sugar and baking powder.
  - fr: Liez avec l’œuf, le lait caillé et l’eau de fleur d’oranger en une pâte molle qui se roule. Laissez le mil s’hydrater 20 min.
    en: Bind with the egg, soured milk and orange blossom water to a soft dough that can be rolled. Let the millet hydrate for 20 min.
  - fr: Les mains mouillées, formez des boules de la taille d’une grosse bille.
    en: With wet hands, shape balls the size of a large marble.
  - fr: Faites-les frire dans l’huile à 165 °C, 5 min par fournée, jusqu’à ce qu’elles brunissent et se fendillent.
    en: Fry in the oil at 165 °C for 5 min per batch, until brown and cracked.
