title: {fr: Salade composée du soir, en: Abidjan evening salad}
aliases: [salade ivoirienne]
summary:
  fr: Laitue, pommes de terre, œufs et avocat, la grande salade que les vendeuses de quartier composent à la nuit tombée.
  en: Lettuce, potatoes, eggs and avocado, the big salad that neighbourhood sellers put together after dark.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 0
starch: {side: sn-pain, dish: {fr: Salade composée du soir, en: Abidjan evening salad}, alternatives: [et-dabo]}
art: {vessel: plate, plating: pool, base: salad, toppings: [egg, avocado, tomato, potato]}
ingredients:
  - 1 lettuce
  - 500 g potato
  - 4 egg
  - 1 avocado
  - 2 tomato
  - 1 cucumber
  - 1 onion
  - 2 tbsp mayonnaise
  - 2 tbsp vinegar
  - 1 baguette for_starch
  - salt
steps:
  - fr: Cuisez ensemble les pommes de terre pelées, en dés, et les œufs lavés, 12 min à l’eau bouillante. Refroidissez-les à l’eau froide.
    en: Boil the peeled, diced potatoes and the washed eggs together for 12 min. Cool them in cold water.
  - fr: Pendant ce temps, lavez la laitue feuille à feuille et tranchez les tomates, le concombre, l’oignon et l’avocat.
    en: Meanwhile, wash the lettuce leaf by leaf and slice the tomatoes, cucumber, onion and avocado.
  - fr: Détendez la mayonnaise avec le vinaigre, un peu d’eau et du sel.
    en: Thin the mayonnaise with the vinegar, a little water and salt.
  - fr: Montez la salade par couches, puis finissez par les œufs écalés, en quartiers, et la sauce.
    en: Build the salad in layers, ending with the shelled, quartered eggs and the dressing.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
