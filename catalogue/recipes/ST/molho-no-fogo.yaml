title: {fr: Molho no fogo, en: Molho no fogo}
aliases: [molho fogo]
summary:
  fr: Poisson fumé et maquequê revenus à l’huile de palme, une spécialité de l’île de Príncipe, avec des bananes bouillies.
  en: Smoked fish and garden eggs fried in palm oil, a speciality of Príncipe island, with boiled bananas.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
starch: {side: st-banana-cozida, dish: {fr: Molho no fogo, en: Molho no fogo}, alternatives: [st-fruta-pao-cozida, ci-riz-blanc]}
art: {vessel: skillet, plating: beside, base: tubers cream, sauce: chunky orange red, toppings: [smoked_fish, aubergine light_green]}
ingredients:
  - 350 g smoked_fish | sans arêtes | boned
  - 5 african_aubergine
  - 2 onion
  - 2 tomato
  - 2 bird_chilli optional
  - 1 bay_leaf
  - 4 tbsp palm_oil
  - 8 green_banana for_starch
  - salt
steps:
  - fr: Passez le poisson fumé 3 min sur la flamme pour décoller sa peau, puis effilochez-le.
    en: Hold the smoked fish over a flame for 3 min to loosen its skin, then shred it.
  - fr: Mettez-le dans une sauteuse avec l’huile de palme, les aubergines en petits dés, les oignons, les tomates, les piments et le laurier.
    en: Put it in a sauté pan with the palm oil, finely diced aubergines, onions, tomatoes, chillies and bay leaf.
  - fr: Faites revenir 25 min à feu moyen, en mouillant d’un trait d’eau quand cela attache, et salez.
    en: Fry for 25 min over medium heat, adding a dash of water when it catches, and season.
  - fr: Pendant ce temps, cuisez les bananes vertes pelées 22 min à l’eau et arrosez-les de la sauce.
    en: Meanwhile, boil the peeled green bananas for 22 min and spoon the sauce over them.
    for_starch: true
