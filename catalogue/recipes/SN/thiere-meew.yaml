title: {fr: Thiéré au lait, en: Millet couscous with milk}
aliases: [cere meew, thiéré mew]
summary:
  fr: Couscous de mil arrosé de lait frais, pris le matin à la campagne et pour clore le repas de Tamkharit.
  en: Millet couscous with fresh milk, eaten on country mornings and to end the Tamkharit meal.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
occasions: [suhoor]
keeps: 0
same_as: bf-couscous-de-mil-au-lait
art: {vessel: clay, plating: beside, base: couscous tan, sauce: creamy white, toppings: []}
ingredients:
  - 220 g millet_couscous
  - 250 ml water
  - 700 ml milk
  - 2 tbsp sugar
  - 1 pinch salt
steps:
  - fr: Arrosez le couscous de mil de l’eau bouillante salée et laissez reposer 10 min à couvert.
    en: Pour the boiling salted water over the millet couscous and leave, covered, for 10 min.
  - fr: Défaites les mottes du bout des doigts et répartissez dans des bols.
    en: Break up the clumps with your fingertips and share among bowls.
  - fr: Tiédissez le lait 3 min avec le sucre, versez-le dessus et mangez tant que le grain résiste encore un peu.
    en: Warm the milk with the sugar for 3 min, pour it on and eat while the grain still has a little bite.
