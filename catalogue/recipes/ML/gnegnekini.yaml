title: {fr: Gnègnèkini, en: Nyenyekini}
aliases: [ɲɛɲɛkini, brisures de maïs en sauce]
summary:
  fr: Brisures de maïs cuites en grains, le « riz » des campagnes cotonnières, avec une sauce d’amarante.
  en: Cracked maize cooked to separate grains, the “rice” of the cotton country, with an amaranth sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
art: {vessel: calabash, plating: beside, base: couscous yellow, sauce: leafy green, toppings: [tomato]}
ingredients:
  - 320 g maize_grits | grosse | coarse
  - 850 ml water
  - 400 g amaranth_leaves | hachées | chopped
  - 2 onion | hachés | chopped
  - 3 tomato | en dés | diced
  - 3 tbsp vegetable_oil
  - 1.5 tbsp soumbala
  - salt
steps:
  - fr: Rincez la semoule de maïs jusqu’à ce que l’eau soit claire, afin qu’elle ne tourne pas en bouillie.
    en: Rinse the maize grits until the water runs clear, so they do not turn to porridge.
  - fr: Versez-la dans l’eau bouillante salée, couvrez et laissez 35 min à feu très doux, en la retournant à mi-cuisson.
    en: Pour them into the boiling salted water, cover and leave on very low heat for 35 min, turning halfway.
  - fr: Pendant ce temps, faites revenir les oignons et les tomates 7 min dans l’huile. Ajoutez l’amarante, le soumbala, du sel et un peu d’eau pour 15 min.
    en: Meanwhile, fry the onions and tomatoes in the oil for 7 min. Add the amaranth, locust beans, salt and a little water for 15 min.
  - fr: Émiettez le maïs dans le plat et couvrez-le de feuilles.
    en: Crumble the maize into the dish and cover with the greens.
