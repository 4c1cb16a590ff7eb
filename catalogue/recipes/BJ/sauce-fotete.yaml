title: {fr: Sauce fotètè, en: Fotètè sauce}
summary:
  fr: De l’amarante revenue à la tomate et à l’afitin avec de petits poissons séchés, la sauce de légumes des jours de semaine.
  en: Amaranth fried with tomato, afitin and small dried fish, the weekday vegetable sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
starch: {side: bj-pate-de-mais, dish: {fr: Sauce fotètè, en: Fotètè sauce}, alternatives: [bj-akassa-nature, bj-telibo-nature, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball white, sauce: leafy dark_green red, toppings: [small_fish]}
ingredients:
  - 600 g amaranth_leaves
  - 70 g dried_small_fish
  - 3 tomato
  - 1 onion
  - 1 tbsp soumbala | afitin | afitin
  - 1 green_chilli optional
  - 3 tbsp palm_oil
  - 320 g maize_flour for_starch
  - 1.1 l water for_starch
  - salt
steps:
  - fr: Ciselez l’amarante, plongez-la 4 min dans une casserole d’eau bouillante et pressez-la. Étêtez les petits poissons séchés et lavez-les.
    en: Shred the amaranth, blanch it for 4 min in a pan of boiling water and press it dry. Snap the heads off the small dried fish and wash them.
  - fr: Faites grésiller le soumbala dans l’huile de palme, puis ajoutez les poissons et les tomates moulues avec l’oignon et le piment. Cuisez 12 min à feu moyen.
    en: Sizzle the locust beans in the palm oil, then add the fish and the tomatoes ground with the onion and chilli. Cook for 12 min on medium heat.
  - fr: Pendant ce temps, mêlez la farine de maïs à son eau et battez-la 18 min sur le feu, jusqu’à obtenir une pâte ferme à servir en boules.
    en: Meanwhile, blend the maize flour with its water and beat it on the heat for 18 min, into a firm dough to serve in balls.
    for_starch: true
  - fr: Éparpillez les feuilles dans la sauce, salez et laissez-les s’imprégner 6 min.
    en: Tease the leaves into the sauce, season and let them take it up for 6 min.
