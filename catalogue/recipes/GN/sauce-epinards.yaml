title: {fr: Sauce épinards du pays, en: Guinean amaranth sauce}
aliases: [boroboro, sauce boro boro]
summary:
  fr: Feuilles d’amarante, les « épinards » des marchés guinéens, cuites avec du poisson fumé et de l’huile rouge pour le riz de midi.
  en: Amaranth leaves, the “spinach” of Guinean markets, cooked with smoked fish and red oil for midday rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce épinards du pays, en: Guinean amaranth sauce}, alternatives: [gn-fonio-nature, gn-riz-etuve]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy green red, toppings: [smoked_fish]}
ingredients:
  - 400 g rice for_starch
  - 600 g amaranth_leaves
  - 4 tbsp palm_oil
  - 2 onion | hachés | chopped
  - 2 tomato | en dés | diced
  - 3 okra | râpés | grated
  - 1 vegetable_stock_cube
  - 1 bird_chilli optional | haché | chopped
  - 180 g smoked_fish | sans arêtes, émietté | boned and flaked
  - salt for_starch | pour le riz | for the rice
steps:
  - fr: Ébouillantez l’amarante 2 min, pressez-la et hachez-la.
    en: Scald the amaranth for 2 min, then squeeze and chop it.
  - fr: Faites suer les oignons et les tomates 5 min dans l’huile de palme, à feu moyen.
    en: Sweat the onions and tomatoes in the palm oil over medium heat for 5 min.
  - fr: Ajoutez les feuilles, le poisson fumé, les gombos, le cube de bouillon, le piment et de l’eau à mi-hauteur. Laissez réduire 20 min, jusqu’à ce que l’huile rouge remonte.
    en: Add the leaves, smoked fish, okra, stock cube, chilli and water to half cover. Reduce for 20 min, until the red oil rises.
  - fr: Pendant ce temps, cuisez le riz 18 min à feu doux, couvert, avec deux fois son volume d’eau salée, puis nappez-le de sauce.
    en: Meanwhile, cook the rice, covered, on low heat for 18 min with twice its volume of salted water, then spoon the sauce over it.
    for_starch: true
