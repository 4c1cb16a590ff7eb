title: {fr: Gari au shito, en: Gari and shito}
aliases: [gari shito]
summary:
  fr: Gari mêlé de sauce noire au piment, avec des haricots et des sardines en boîte, le souper que les internes tirent de leur malle à provisions.
  en: Gari mixed with black chilli sauce, with tinned beans and sardines, the supper that boarders make from their chop box.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 12
frequency: sometimes
keeps: 0
art: {vessel: bowl, plating: beside, base: couscous brown, sauce: beans orange, toppings: [small_fish, onion]}
ingredients:
  - 300 g gari
  - 250 ml water
  - 4 tbsp shito
  - 1 tin baked_beans
  - 2 tin tinned_sardines
  - 1 onion
steps:
  - fr: Mouillez le gari avec l’eau en le remuant à la fourchette et attendez 5 min qu’il perde son croquant.
    en: Wet the gari with the water, stirring with a fork, and wait 5 min for it to lose its crunch.
  - fr: Pendant ce temps, réchauffez les haricots 4 min à feu doux et hachez l’oignon.
    en: Meanwhile, warm the baked beans for 4 min over low heat and chop the onion.
  - fr: Écrasez le shito dans le gari avec le dos d’une cuillère, jusqu’à obtenir une couleur brune uniforme. Goûtez au fur et à mesure, car sa force varie d’un pot à l’autre.
    en: Press the shito into the gari with the back of a spoon, until evenly brown. Taste as you go, since its heat varies from jar to jar.
  - fr: Servez avec les haricots, les sardines égouttées et l’oignon cru.
    en: Serve with the beans, the drained sardines and the raw onion.
