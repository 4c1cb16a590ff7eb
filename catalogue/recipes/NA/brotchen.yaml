title: {fr: Brötchen à l’œuf, en: Egg brötchen}
aliases: [brotchen]
summary:
  fr: Demi-petits pains garnis, legs allemand que l’on achète chaque matin à Windhoek et à Swakopmund.
  en: Open-topped half rolls, a German legacy bought every morning in Windhoek and Swakopmund.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
art: {vessel: board, plating: pile, toppings: [bread_slice, egg, cucumber, cheese yellow]}
ingredients:
  - 4 egg
  - 2 tbsp mayonnaise
  - 1 tsp mustard
  - 4 bread_roll | croustillants | crusty
  - 50 g hard_cheese | râpé | grated
  - 4 gherkins optional
steps:
  - fr: Laissez les œufs 10 min dans l’eau bouillante, puis refroidissez-les et écalez-les.
    en: Leave the eggs in boiling water for 10 min, then cool and shell them.
  - fr: Écrasez-les à la fourchette avec la mayonnaise et la moutarde.
    en: Crush them with a fork, with the mayonnaise and mustard.
  - fr: Étalez sur les petits pains ouverts, sans les refermer, et décorez de fromage et de cornichons en éventail.
    en: Spread on the halved bread rolls, leaving them open, and top with the cheese and fanned gherkins.
