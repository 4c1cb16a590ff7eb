title: {fr: Pain beurré et thé de caxinde, en: Buttered bread and caxinde tea}
aliases: [matabicho, chá de caxinde]
summary:
  fr: Une infusion de citronnelle et le pain acheté au coin de la rue, le matabicho de tous les jours.
  en: A lemongrass infusion and bread bought on the street corner, the everyday matabicho.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
art: {vessel: plate, plating: pile, toppings: [bun gold, butter]}
ingredients:
  - 3 lemongrass | caxinde | caxinde
  - 1 l water
  - 3 tbsp sugar
  - 6 bread_roll
  - 40 g butter
steps:
  - fr: Écrasez la citronnelle avec le manche d’un couteau et faites-la frémir 8 min dans l’eau, jusqu’à ce que celle-ci soit jaune pâle.
    en: Bruise the lemongrass with a knife handle and simmer it in the water for 8 min, until the water is pale yellow.
  - fr: Pendant ce temps, fendez les petits pains et étalez-y le beurre.
    en: Meanwhile, split the bread rolls and spread the butter inside.
  - fr: Retirez les tiges, ajoutez le sucre et servez brûlant, dans de grandes tasses.
    en: Remove the stalks, add the sugar and serve scalding, in large mugs.
