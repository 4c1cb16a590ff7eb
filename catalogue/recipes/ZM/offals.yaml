title: {fr: Tripes et nshima, en: Offals and nshima}
aliases: [offals, ifyamukati]
summary:
  fr: Tripes de bœuf fondantes dans un jus clair à la tomate, un classique des cantines de marché.
  en: Soft beef tripe in a thin tomato gravy, a classic of market canteens.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 145
frequency: everyday
keeps: 3
freezes: true
goes_with: [zm-kalembula]
same_as: ke-matumbo
starch: {side: zm-nshima, dish: {fr: Tripes en sauce, en: Stewed offals}, alternatives: [zm-nshima-ya-tute]}
art: {vessel: enamel, plating: beside, base: ball, sauce: clear orange, toppings: [meat beige, tomato]}
ingredients:
  - 800 g tripe | nettoyées | cleaned
  - 2 tbsp vinegar
  - 1.3 l water
  - 1 onion | haché | chopped
  - 3 tomato | pelées, hachées | peeled and chopped
  - 1 tbsp vegetable_oil
  - 0.5 tsp black_pepper
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 330 g maize_flour for_starch
  - salt
steps:
  - fr: Frottez les tripes avec le vinaigre, rincez-les abondamment et détaillez-les en bouchées.
    en: Rub the tripe with the vinegar, rinse it thoroughly and cut into mouthfuls.
  - fr: Laissez-les frémir 1 h 50 à couvert dans l’eau salée, jusqu’à ce qu’elles se coupent à la cuillère.
    en: Simmer it in the salted water for 1 h 50 under a lid, until a spoon will cut it.
  - fr: Ajoutez l’oignon, les tomates, l’huile et le poivre, et faites bouillir 22 min à découvert, en gardant du jus à mi-hauteur.
    en: Add the onion, tomatoes, oil and black pepper, and boil uncovered for 22 min, leaving gravy halfway up the pieces.
  - fr: Pendant ce temps, laissez cuire 12 min dans l’eau un tiers de la farine de maïs, ajoutez le reste et écrasez bien les grumeaux du nshima.
    en: Meanwhile, let a third of the maize flour cook in the water for 12 min, add the rest and crush every lump out of the nshima.
    for_starch: true
