title: {fr: Sauce épinards du pays, en: Guinean amaranth sauce}
aliases: [boroboro, sauce boro boro]
summary:
  fr: Feuilles d’amarante vite tombées à la tomate et à l’huile rouge, pour un soir où le temps manque.
  en: Amaranth leaves quickly wilted with tomato and red oil, for an evening when time is short.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: clay, plating: beside, base: rice, sauce: leafy green red, toppings: [tomato]}
ingredients:
  - 300 g rice
  - 600 g amaranth_leaves
  - 4 tbsp palm_oil
  - 2 onion | hachés | chopped
  - 2 tomato | en dés | diced
  - 3 okra | râpés | grated
  - 1 vegetable_stock_cube
  - 1 bird_chilli | haché | chopped
steps:
  - fr: Posez le riz sur feu doux pour 18 min, couvert, avec deux fois son volume d’eau.
    en: Set the rice over low heat for 18 min, covered, with twice its volume of water.
  - fr: Pendant ce temps, ébouillantez l’amarante 2 min, pressez-la et hachez-la. Faites suer les oignons et les tomates 5 min dans l’huile de palme.
    en: Meanwhile, scald the amaranth for 2 min, squeeze and chop it. Sweat the onions and tomatoes in the palm oil for 5 min.
  - fr: Ajoutez les feuilles, les gombos, le cube de bouillon, le piment et un peu d’eau. Après 8 min à feu moyen, servez sur le riz.
    en: Add the leaves, okra, stock cube, chilli and a little water. After 8 min over medium heat, serve on the rice.
