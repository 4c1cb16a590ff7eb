title: {fr: Matemba, en: Matemba}
summary:
  fr: Sardines séchées du lac Kariba en sauce au curry, le dîner qui attend toujours dans le placard.
  en: Dried Lake Kariba sardines in curried gravy, the dinner that is always waiting in the cupboard.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
goes_with: [zw-muriwo]
starch: {side: zw-sadza, dish: {fr: Matemba, en: Matemba}, alternatives: [zw-sadza-rezviyo]}
art: {vessel: clay, plating: beside, base: ball, sauce: smooth rust, toppings: [small_fish, pepper green]}
ingredients:
  - 140 g dried_small_fish
  - 2 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 0.5 green_pepper | émincé | sliced
  - 2 tsp curry_powder
  - 4 tomato | râpées | grated
  - 320 g maize_flour for_starch
  - 1.1 l water for_starch | pour le sadza | for the sadza
steps:
  - fr: Dessalez les petits poissons séchés 10 min dans un bol d’eau bouillante et égouttez-les.
    en: Steep the small dried fish in a bowl of boiling water for 10 min to freshen them, and drain.
  - fr: Faites-les dorer 5 min dans l’huile avec l’oignon, le poivron vert et le curry.
    en: Brown them in the oil for 5 min with the onion, green pepper and curry powder.
  - fr: Couvrez des tomates et laissez 20 min à petit feu, pour qu’ils s’assouplissent dans la sauce.
    en: Cover with the tomatoes and leave on a low heat for 20 min, so they soften in the gravy.
  - fr: Pendant ce temps, délayez le tiers de la farine de maïs dans l’eau froide et faites bouillir 12 min en remuant. Battez-y le reste peu à peu, laissez ce sadza 8 min à feu doux et servez-le avec les poissons.
    en: Meanwhile, mix a third of the maize flour into the cold water and boil for 12 min, stirring. Beat in the rest bit by bit, leave this sadza over low heat for 8 min and serve it with the fish.
    for_starch: true
