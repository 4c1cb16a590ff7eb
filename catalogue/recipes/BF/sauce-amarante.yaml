title: {fr: Riz sauce boroumbourou, en: Rice with amaranth sauce}
aliases: [sauce boulomboula, sauce feuilles d’amarante]
summary:
  fr: Feuilles d’amarante fondues à la tomate et au soumbala, une sauce de semaine toute simple.
  en: Amaranth leaves melted with tomato and soumbala, a very simple weekday sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: clay, plating: beside, base: rice, sauce: leafy green orange, toppings: [tomato, onion]}
ingredients:
  - 600 g amaranth_leaves
  - 3 tomato | en dés | diced
  - 2 onion | hachés | chopped
  - 2 tbsp soumbala
  - 1 green_chilli
  - 3 tbsp vegetable_oil
  - 320 g rice
  - salt
steps:
  - fr: Couvrez le riz d’une fois et demie son volume d’eau et oubliez-le 20 min à feu doux, couvercle fermé.
    en: Cover the rice with one and a half times its volume of water and leave it alone for 20 min on low, lid on.
  - fr: Pendant ce temps, ébouillantez l’amarante 3 min, pressez-la en boule et tranchez-la.
    en: Meanwhile, scald the amaranth for 3 min, squeeze it into a ball and slice it.
  - fr: Pendant ce temps, faites aussi revenir oignons, tomates, piment et soumbala pilé 8 min dans l’huile.
    en: Meanwhile, also fry the onions, tomatoes, chilli and pounded locust beans in the oil for 8 min.
  - fr: Réunissez feuilles et friture, salez, laissez mijoter 6 min et servez sur le riz.
    en: Bring the leaves into the pan, season, simmer for 6 min and serve on the rice.
