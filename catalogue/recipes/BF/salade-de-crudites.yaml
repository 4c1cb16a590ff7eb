title: {fr: Salade de crudités, en: Raw vegetable salad}
summary:
  fr: Laitue, carotte et concombre des maraîchers, en vinaigrette moutardée, avant le poulet des fêtes.
  en: Market-garden lettuce, carrot and cucumber in a mustard dressing, before the feast-day chicken.
type: starter
servings: 4
minutes: 15
frequency: everyday
keeps: 0
art: {vessel: enamel, plating: pool, base: salad, toppings: [cucumber, tomato, carrot, onion purple]}
ingredients:
  - 1 lettuce
  - 2 carrot
  - 1 cucumber
  - 2 tomato
  - 1 red_onion
  - 2 tsp mustard
  - 2 tbsp vinegar
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Battez la moutarde, le vinaigre, l’huile et du sel, et laissez-y l’oignon rouge en anneaux 10 min.
    en: Beat the mustard, vinegar, oil and salt, and leave the red onion rings in it for 10 min.
  - fr: Pendant ce temps, lavez soigneusement la laitue, râpez les carottes et tranchez le concombre et les tomates.
    en: Meanwhile, wash the lettuce carefully, grate the carrots and slice the cucumber and tomatoes.
  - fr: Disposez en cercles sur un plateau et répandez l’oignon et sa vinaigrette.
    en: Lay out in circles on a tray and spread the onion and its dressing over.
