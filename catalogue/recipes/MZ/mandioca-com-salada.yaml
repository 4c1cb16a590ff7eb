title: {fr: Manioc bouilli et salade, en: Boiled cassava with salad}
aliases: [mandioca cozida com salada, matabicho]
summary:
  fr: Manioc tout chaud et salade de tomate et d’oignon, le « matabicho » des maisons où le pain manque.
  en: Hot cassava with a tomato and onion salad, the “matabicho” breakfast of homes without bread.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 45
frequency: everyday
keeps: 0
art: {vessel: enamel, plating: beside, base: salad, toppings: [cassava, tomato, onion]}
ingredients:
  - 800 g cassava
  - 3 tomato
  - 0.5 lettuce
  - 1 onion
  - 1 lemon
  - 1 tbsp vegetable_oil
  - salt
steps:
  - fr: Ôtez les deux peaux du manioc, la brune et la rose, fendez-le et retirez le fil central.
    en: Peel both skins off the cassava, the brown and the pink, split it and remove the core.
  - fr: Faites-le bouillir 25 min dans beaucoup d’eau salée, jusqu’à ce qu’il s’ouvre, et égouttez-le.
    en: Boil for 25 min in plenty of salted water, until it opens up, and drain.
  - fr: Pendant ce temps, émincez la laitue, les tomates et l’oignon et assaisonnez-les de citron, d’huile et de sel.
    en: Meanwhile, slice the lettuce, tomatoes and onion and dress with the lemon, oil and salt.
  - fr: Servez le manioc fumant, à tremper dans le jus de la salade.
    en: Serve the cassava steaming, to dip in the salad juices.
