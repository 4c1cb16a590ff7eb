title: {fr: Gnègnèkini, en: Nyenyekini}
aliases: [ɲɛɲɛkini, gnégnékini]
summary:
  fr: Brisures de maïs, ou ailleurs de mil, cuites en grains comme un riz, un repas des campagnes, ici avec une sauce d’amarante sans viande.
  en: Cracked maize, or elsewhere millet, cooked to separate grains like rice, a country meal, here with a meatless amaranth sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
starch: {side: ml-gnegnekini-nature, dish: {fr: Sauce d’amarante, en: Amaranth sauce}, alternatives: [ci-riz-blanc, ml-to-de-mil]}
art: {vessel: clay, plating: beside, base: couscous yellow, sauce: leafy green, toppings: [leaves]}
ingredients:
  - 320 g maize_grits for_starch | grosse | coarse
  - 850 ml water for_starch
  - 400 g amaranth_leaves | hachées | chopped
  - 2 onion | hachés | chopped
  - 3 tomato | en dés | diced
  - 3 tbsp vegetable_oil
  - 1.5 tbsp soumbala
  - salt
steps:
  - fr: Lavez l’amarante à grande eau. Faites revenir les oignons et les tomates 7 min dans l’huile, à feu moyen.
    en: Wash the amaranth in plenty of water. Fry the onions and tomatoes in the oil over medium heat for 7 min.
  - fr: Pendant ce temps, rincez la semoule de maïs jusqu’à ce que l’eau soit claire. Versez-la dans l’eau mesurée, bouillante et salée, couvrez et laissez 35 min à feu très doux, en la retournant à mi-cuisson.
    en: Meanwhile, rinse the maize grits until the water runs clear. Pour them into the measured water, boiling and salted, cover and leave on very low heat for 35 min, turning them halfway.
    for_starch: true
  - fr: Ajoutez aux oignons l’amarante, le soumbala, du sel et un peu d’eau, et laissez cuire 15 min, jusqu’à ce que les feuilles soient fondantes.
    en: Add the amaranth, locust beans, salt and a little water to the onions and cook for 15 min, until the leaves are very soft.
  - fr: Émiettez le maïs dans le plat et couvrez-le de feuilles.
    en: Crumble the maize into the dish and cover with the greens.
    for_starch: true
