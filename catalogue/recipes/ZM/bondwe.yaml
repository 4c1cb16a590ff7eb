title: {fr: Bondwe, en: Bondwe}
aliases: [amaranth greens, feuilles d’amarante]
summary:
  fr: Jeunes pousses d’amarante jetées dans une tomate bien réduite, prêtes avant le nshima.
  en: Young amaranth shoots thrown into well-reduced tomato, ready before the nshima.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
same_as: mw-bonongwe
starch: {side: zm-nshima, dish: {fr: Bondwe, en: Bondwe}, alternatives: [zm-nshima-ya-tute]}
art: {vessel: clay, plating: beside, base: ball, sauce: leafy dark_green orange, toppings: [onion]}
ingredients:
  - 1.2 l water for_starch | pour le nshima | for the nshima
  - 350 g maize_flour for_starch
  - 3 tbsp vegetable_oil
  - 1 red_onion | émincé | sliced
  - 3 tomato | hachées | chopped
  - 700 g amaranth_leaves | jeunes, bien lavées | young, well washed
  - salt
steps:
  - fr: Lancez le nshima en délayant le tiers de la farine de maïs dans l’eau ; après 10 min d’ébullition, battez-y le reste et laissez-le couvert sur feu doux.
    en: Start the nshima by mixing a third of the maize flour into the water; after 10 min of boiling, beat in the rest and leave it covered on low heat.
    for_starch: true
  - fr: Faites frire l’oignon et les tomates 7 min dans l’huile, avec du sel, jusqu’à obtenir une pâte.
    en: Fry the onion and tomatoes in the oil for 7 min, with salt, until they form a paste.
  - fr: Ajoutez l’amarante par poignées, sans la couper, et retournez-la 6 min, jusqu’à ce que les tiges soient tendres.
    en: Add the amaranth by the handful, uncut, and turn it for 6 min, until the stems are tender.
