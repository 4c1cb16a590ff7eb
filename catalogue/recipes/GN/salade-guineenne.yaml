title: {fr: Salade guinéenne, en: Guinean salad platter}
summary:
  fr: Pommes de terre, avocat et petits pois à la mayonnaise sur un lit de laitue, le plat froid des soirs de ramadan.
  en: Potatoes, avocado and peas in mayonnaise on a bed of lettuce, the cold dish of Ramadan evenings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
occasions: [iftar]
keeps: 0
goes_with: [sn-pain]
art: {vessel: enamel, plating: pool, base: salad, toppings: [avocado, potato, peas, cucumber]}
ingredients:
  - 900 g potato | en dés | diced
  - 200 g peas
  - 3 tbsp mayonnaise
  - 2 tbsp vinegar
  - 1 onion | haché fin | finely chopped
  - 1 lettuce
  - 1 cucumber
  - 1 avocado
  - salt
steps:
  - fr: Cuisez les pommes de terre 7 min à l’eau salée, ajoutez les petits pois, poursuivez 4 min, puis rafraîchissez.
    en: Boil the potatoes in salted water for 7 min, add the peas, boil for another 4 min, then cool under the tap.
  - fr: Allongez la mayonnaise avec le vinaigre, ajoutez l’oignon et liez-en les légumes égouttés.
    en: Thin the mayonnaise with the vinegar, add the onion and bind the drained vegetables with it.
  - fr: Dressez en dôme sur la laitue ciselée et couvrez de lamelles de concombre et d’avocat.
    en: Mound on the shredded lettuce and cover with slices of cucumber and avocado.
