title: {fr: Riz sauce boroumbourou, en: Rice with amaranth sauce}
aliases: [sauce boulomboula, sauce feuilles d’amarante]
summary:
  fr: Feuilles d’amarante à la tomate et au soumbala, une sauce de semaine, ici sans viande ni poisson.
  en: Amaranth leaves with tomato and soumbala, a weekday sauce, here without meat or fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce boroumbourou, en: Amaranth sauce}, alternatives: [bf-to-de-mais, bf-to-de-sorgho, ml-to-de-mil]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy green orange, toppings: [tomato, onion]}
ingredients:
  - 600 g amaranth_leaves
  - 3 tomato | en dés | diced
  - 2 onion | hachés | chopped
  - 2 tbsp soumbala
  - 1 green_chilli optional
  - 3 tbsp vegetable_oil
  - 360 g rice for_starch
  - salt
steps:
  - fr: Ébouillantez l’amarante 3 min, pressez-la en boule et tranchez-la.
    en: Blanch the amaranth for 3 min, squeeze it into a ball and slice it.
  - fr: Pendant ce temps, portez le riz à ébullition dans une fois et demie son volume d’eau salée, puis laissez-le cuire 18 min à feu doux, à couvert.
    en: Meanwhile, bring the rice to the boil in one and a half times its volume of salted water, then cook it for 18 min on low, lid on.
    for_starch: true
  - fr: Faites revenir les oignons, les tomates, le piment et le soumbala pilé 8 min dans l’huile.
    en: Fry the onions, tomatoes, chilli and pounded locust beans in the oil for 8 min.
  - fr: Ajoutez les feuilles, salez et laissez mijoter 6 min.
    en: Add the leaves, season and simmer for 6 min.
