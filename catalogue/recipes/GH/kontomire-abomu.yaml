title: {fr: Ampesi et abomu, en: Ampesi with kontomire abomu}
aliases: [abom, abomu, ampesi]
summary:
  fr: Feuilles de taro écrasées au mortier, avec plantain bouilli, œuf et avocat, ici sans poisson salé.
  en: Cocoyam leaves ground in a mortar, with boiled plantain, egg and avocado, here without salted fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 1
starch: {side: gh-ampesi, dish: {fr: Abomu de kontomire, en: Kontomire abomu}, alternatives: [ng-boiled-yam, cm-manioc-bouilli]}
art: {vessel: clay, plating: beside, base: tubers yellow, sauce: leafy green red, toppings: [egg, avocado]}
ingredients:
  - 4 green_plantain for_starch | petites apem si possible | small apem if possible
  - 400 g taro_leaves
  - 4 egg
  - 1 onion
  - 1 tomato
  - 3 green_chilli optional
  - 3 tbsp palm_oil
  - 1 avocado optional
  - salt
steps:
  - fr: "Ôtez les tiges des feuilles de taro et faites bouillir les feuilles 35 min, jusqu’à ce qu’elles soient tout à fait molles : mal cuites, elles irritent la gorge. Jetez leur eau."
    en: "Remove the stalks from the taro leaves and boil the leaves for 35 min, until completely soft: undercooked, they irritate the throat. Discard their water."
  - fr: Pendant ce temps, pelez les plantains, faites-les bouillir 25 min et gardez-les au chaud pour les servir à côté.
    en: Meanwhile, peel the plantains, boil them for 25 min and keep them hot, to serve alongside.
    for_starch: true
  - fr: Pendant ce temps, faites durcir les œufs 10 min.
    en: Meanwhile, hard-boil the eggs for 10 min.
  - fr: Dans un mortier, broyez les piments, la moitié de l’oignon, la tomate et du sel, puis les feuilles égouttées.
    en: In a mortar, grind the chillies, half the onion, the tomato and salt, then the drained leaves.
  - fr: Faites frire le reste d’oignon 3 min dans l’huile de palme et versez tout grésillant sur les feuilles.
    en: Fry the remaining onion in the palm oil for 3 min and pour it sizzling over the leaves.
  - fr: Garnissez d’œufs écalés et d’avocat et mangez à même le mortier.
    en: Top with the shelled eggs and avocado and eat from the mortar.
