title: {fr: Lablabi, en: Lablabi}
aliases: [leblebi, lablebi, لبلابي]
summary:
  fr: Pois chiches et bouillon au cumin sur du pain rassis, le bol des matins d’hiver et des fins de nuit à Tunis.
  en: Chickpeas and cumin broth over stale bread, the Tunis bowl for winter mornings and late nights.
type: soup
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
keeps: 1
advance:
  hours: 12
  fr: Laissez les pois chiches une nuit dans trois fois leur volume d’eau.
  en: Leave the chickpeas overnight in three times their volume of water.
art: {vessel: clay, plating: pool, sauce: beans tan red, toppings: [poached_egg, chickpeas, chilli], finish: spice}
ingredients:
  - 240 g chickpeas
  - 240 g baguette | rassise | stale
  - 4 egg
  - 5 clove garlic | pilé | pounded
  - 4 tsp cumin
  - 4 tsp harissa optional
  - 1 tbsp capers optional
  - 2.5 tbsp olive_oil
  - 1 lemon
  - 2 l water
  - salt
steps:
  - fr: Égouttez les pois chiches et faites-les bouillir fort 10 min dans l’eau, puis doucement 1 h 15, jusqu’à ce qu’ils soient très tendres.
    en: Drain the chickpeas and boil them hard in the water for 10 min, then gently for 1 h 15, until very soft.
  - fr: Ajoutez l’ail, la moitié du cumin et du sel, et pochez les œufs 4 min dans ce bouillon.
    en: Add the garlic, half the cumin and salt, and poach the eggs in this broth for 4 min.
  - fr: Émiettez la baguette dans les bols. Recouvrez-la de bouillon et de pois chiches.
    en: Tear the baguette into the bowls. Cover it with broth and chickpeas.
  - fr: Ajoutez l’œuf, la harissa, le reste de cumin, les câpres, l’huile et du jus de citron, puis brassez le tout à deux cuillères.
    en: Add the egg, harissa, remaining cumin, capers, oil and lemon juice, then churn it all together with two spoons.
