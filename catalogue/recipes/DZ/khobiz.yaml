title: {fr: Khobiz, en: Khobiz}
aliases: [khoubeiz, mejjir, خبيز]
summary:
  fr: Mauve sauvage étuvée à l’ail avec une poignée de riz, cueillie et cuisinée après les pluies d’hiver.
  en: Wild mallow stewed with garlic and a handful of rice, picked and cooked after the winter rains.
type: side
servings: 4
minutes: 45
frequency: sometimes
keeps: 1
art: {vessel: clay, plating: pool, sauce: leafy dark_green gold, toppings: [olive black, chilli]}
ingredients:
  - 2 bunch mallow
  - 40 g rice
  - 4 clove garlic | pilées | crushed
  - 1 tsp harissa optional
  - 1 tsp paprika
  - 2 tbsp olive_oil
  - 250 ml water
  - salt
steps:
  - fr: Lavez la mauve, hachez feuilles et tiges tendres et passez-les 15 min à la vapeur.
    en: Wash the mallow, chop the leaves and tender stalks and steam them for 15 min.
  - fr: Faites revenir 1 min l’ail, la harissa et le paprika dans l’huile.
    en: Fry the garlic, harissa and paprika in the oil for 1 min.
  - fr: Ajoutez la mauve essorée, le riz, l’eau et du sel, puis laissez cuire à couvert 18 min à feu doux.
    en: Add the squeezed mallow, rice, water and salt, then cook, covered, for 18 min over low heat.
  - fr: Quand le riz est cuit, desséchez quelques instants en remuant et servez tiède.
    en: When the rice is cooked, stir for a moment to dry it out and serve warm.
