title: {fr: Gnègnèkini, en: Nyenyekini}
aliases: [ɲɛɲɛkini, gnégnékini]
summary:
  fr: Brisures de maïs, ou ailleurs de mil, cuites en grains comme un riz, un repas des campagnes, ici avec une sauce d’amarante sans viande.
  en: Cracked maize, or elsewhere millet, cooked to separate grains like rice, a country meal, here with a meatless amaranth sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
art: {vessel: clay, plating: beside, base: couscous yellow, sauce: leafy green, toppings: [leaves]}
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
  - fr: Pendant ce temps, faites revenir les oignons et les tomates 7 min dans l’huile. Ajoutez l’amarante, le soumbala, du sel et un peu d’eau, et laissez cuire 15 min.
    en: Meanwhile, fry the onions and tomatoes in the oil for 7 min. Add the amaranth, locust beans, salt and a little water, and cook for 15 min.
  - fr: Émiettez le maïs dans le plat et couvrez-le de feuilles.
    en: Crumble the maize into the dish and cover with the greens.
