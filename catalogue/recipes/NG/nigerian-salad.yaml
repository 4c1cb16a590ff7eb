title: {fr: Salade nigériane, en: Nigerian salad}
summary:
  fr: Salade en couches, aux haricots en sauce et aux œufs durs, qui accompagne les repas de fête.
  en: A layered salad with baked beans and boiled eggs that comes with every festive meal.
type: side
servings: 6
minutes: 55
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 1
art: {vessel: bowl, plating: pool, base: salad, toppings: [egg, beans orange, carrot, cucumber]}
ingredients:
  - 0.5 lettuce
  - 200 g cabbage
  - 2 carrot
  - 1 cucumber
  - 2 potato
  - 3 egg
  - 1 tin baked_beans
  - 140 g sweetcorn
  - 5 tbsp mayonnaise
  - 1 tbsp vinegar
steps:
  - fr: Cuisez ensemble les œufs et les pommes de terre en dés 10 min à l’eau bouillante, puis refroidissez-les.
    en: Boil the eggs and diced potatoes together for 10 min, then cool them.
  - fr: Ciselez la laitue et le chou, râpez les carottes et coupez en dés le concombre épépiné.
    en: Shred the lettuce and cabbage, grate the carrots and dice the seeded cucumber.
  - fr: Alternez dans un plat les crudités, les pommes de terre, le maïs doux et les haricots à la sauce tomate. Terminez par les œufs en rondelles.
    en: Layer the raw vegetables, potatoes, sweetcorn and baked beans in a dish. Finish with the sliced eggs.
  - fr: Réfrigérez 30 min et nappez à table de mayonnaise détendue au vinaigre.
    en: Chill for 30 min and dress at the table with the mayonnaise thinned with the vinegar.
