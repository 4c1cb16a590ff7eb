title: {fr: Salade d’avocats, en: Avocado salad}
aliases: [avocat vinaigrette, pear salad]
summary:
  fr: Avocats, tomates et oignons sous une vinaigrette moutardée, l’entrée des restaurants de quartier.
  en: Avocados, tomatoes and onions under a mustard dressing, the starter of neighbourhood restaurants.
type: starter
servings: 4
minutes: 15
frequency: sometimes
keeps: 0
art: {vessel: plate, plating: pool, base: salad, toppings: [avocado, tomato, onion]}
ingredients:
  - 3 avocado
  - 3 tomato
  - 1 red_onion
  - 0.5 lettuce
  - 1 tsp mustard
  - 1 tbsp vinegar
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Faites dégorger l’oignon en anneaux 5 min dans de l’eau salée.
    en: Soak the onion, in rings, for 5 min in salted water.
  - fr: Montez la moutarde avec l’huile, puis détendez avec le vinaigre et salez.
    en: Whisk the oil into the mustard, then loosen with the vinegar and season.
  - fr: Sur un lit de laitue lavée, alternez tranches d’avocat et de tomate. Couronnez d’oignon égoutté et arrosez de vinaigrette.
    en: On a bed of washed lettuce, alternate slices of avocado and tomato. Crown with the drained onion and spoon over the dressing.
