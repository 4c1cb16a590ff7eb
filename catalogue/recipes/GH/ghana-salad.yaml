title: {fr: Salade ghanéenne, en: Ghana salad}
summary:
  fr: Crudités, haricots à la tomate, sardines et œufs, la salade des fêtes qui fait un repas avec du pain.
  en: Raw vegetables, baked beans, sardines and eggs, the party salad that makes a meal with bread.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: sometimes
occasions: [ceremony]
keeps: 0
starch: {side: et-dabo, dish: {fr: Salade ghanéenne, en: Ghana salad}, alternatives: [za-sliced-bread]}
art: {vessel: plate, plating: pool, base: salad, toppings: [egg, beans orange, cucumber, small_fish]}
ingredients:
  - 1 lettuce
  - 1 cucumber
  - 2 carrot
  - 1 red_onion
  - 1 tin baked_beans
  - 1 tin tinned_sardines
  - 3 egg
  - 2 tbsp mayonnaise
  - 1 tbsp vinegar
  - 4 bread_roll for_starch
steps:
  - fr: Cuisez les œufs durs, 10 min, et coupez-les en rondelles une fois froids.
    en: Hard-boil the eggs, 10 min, and slice them once cold.
  - fr: Ciselez la laitue, râpez les carottes, émincez le concombre et l’oignon rouge, et superposez-les dans un plat.
    en: Shred the lettuce, grate the carrots, slice the cucumber and red onion, and layer them in a dish.
  - fr: Répartissez dessus les haricots à la tomate, les sardines égouttées et les œufs.
    en: Spread the baked beans, drained sardines and eggs over the top.
  - fr: Zébrez de mayonnaise allongée de vinaigre.
    en: Stripe with the mayonnaise thinned with the vinegar.
  - fr: Servez avec les petits pains.
    en: Serve with the bread rolls.
    for_starch: true
