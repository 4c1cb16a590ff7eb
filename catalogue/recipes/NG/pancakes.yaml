title: {fr: Crêpes au piment, en: Nigerian pancakes}
summary:
  fr: Crêpes à la fois sucrées et piquantes, semées d’oignon, des samedis matin sans école.
  en: Pancakes both sweet and hot, dotted with onion, for Saturday mornings with no school.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: sometimes
keeps: 1
freezes: true
art: {vessel: plate, plating: pile, toppings: [round_pancake gold, chilli]}
ingredients:
  - 200 g wheat_flour
  - 2 egg
  - 380 ml milk
  - 3 tbsp sugar
  - 0.25 tsp nutmeg
  - 0.5 onion
  - 0.5 scotch_bonnet optional
  - 4 tsp vegetable_oil
  - 1 pinch salt
steps:
  - fr: Fouettez les œufs, le sucre, la muscade et le sel, puis ajoutez tour à tour la farine et le lait.
    en: Whisk the eggs, sugar, nutmeg and salt, then add the flour and milk by turns.
  - fr: Hachez l’oignon et le piment épépiné aussi fin que possible et mêlez-les à la pâte.
    en: Chop the onion and seeded Scotch bonnet as finely as you can and stir them into the batter.
  - fr: Graissez une poêle d’un peu d’huile et cuisez chaque crêpe 2 min à feu moyen, puis 1 min sur l’envers, jusqu’à ce qu’elle soit marbrée de brun.
    en: Grease a pan with a little oil and cook each pancake over medium heat for 2 min, then 1 min on the back, until marbled with brown.
  - fr: Remuez la pâte entre deux crêpes, car l’oignon tombe au fond, et servez-les roulées.
    en: Stir the batter between pancakes, as the onion sinks, and serve them rolled.
