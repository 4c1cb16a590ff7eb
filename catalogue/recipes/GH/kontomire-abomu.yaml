title: {fr: Ampesi et abomu, en: Ampesi with kontomire abomu}
aliases: [abom, abomu, ampesi]
summary:
  fr: Feuilles de taro écrasées au mortier, avec plantain bouilli, œuf et avocat, ici sans poisson salé.
  en: Cocoyam leaves ground in a mortar, with boiled plantain, egg and avocado, here without salted fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
art: {vessel: clay, plating: beside, base: tubers yellow, sauce: leafy green red, toppings: [egg, avocado]}
ingredients:
  - 4 green_plantain | petites apem si possible | small apem if possible
  - 400 g taro_leaves
  - 4 egg
  - 1 onion
  - 1 tomato
  - 3 green_chilli
  - 3 tbsp palm_oil
  - 1 avocado
  - salt
steps:
  - fr: Pelez les plantains et mettez-les à bouillir 25 min avec les feuilles de taro, qui doivent devenir tout à fait molles. Ajoutez les œufs pour les 10 min finales.
    en: Peel the plantains and boil for 25 min with the taro leaves, which must go completely soft. Add the eggs for the last 10 min.
  - fr: Dans un mortier, broyez les piments, la moitié de l’oignon, la tomate et du sel, puis les feuilles égouttées.
    en: In a mortar, grind the chillies, half the onion, the tomato and salt, then the drained leaves.
  - fr: Faites frire le reste d’oignon 3 min dans l’huile de palme et versez tout grésillant sur les feuilles.
    en: Fry the remaining onion in the palm oil for 3 min and pour it sizzling over the leaves.
  - fr: Garnissez d’œufs écalés et d’avocat et mangez à même le mortier avec les plantains.
    en: Top with the shelled eggs and avocado and eat from the mortar with the plantains.
