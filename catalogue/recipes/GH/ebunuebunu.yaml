title: {fr: Ebunuebunu, en: Ebunuebunu}
aliases: [abunuabunu, green soup, kontomire soup]
summary:
  fr: Soupe verte de la forêt akan, aux feuilles de taro, aux escargots et aux champignons, versée sur du fufu.
  en: The green soup of the Akan forest, with cocoyam leaves, snails and mushrooms, poured over fufu.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 85
festive: true
frequency: regional
keeps: 2
freezes: true
starch: {side: gh-fufu, dish: {fr: Ebunuebunu, en: Ebunuebunu}, alternatives: [gh-banku, gh-omo-tuo]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: smooth dark_green, toppings: [snail, mushroom, smoked_fish]}
ingredients:
  - 300 g taro_leaves
  - 300 g snails optional | décoquillés | shelled
  - 1 lime
  - 200 g mushroom
  - 150 g smoked_catfish | sans arêtes | bones removed
  - 40 g turkey_berry
  - 2 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 1.2 l water
  - 240 g plantain_flour for_starch
  - 80 g cassava_starch for_starch
  - salt
steps:
  - fr: Frottez les escargots au citron vert, rincez-les et cuisez-les 35 min dans l’eau salée.
    en: Scrub the snails with the lime, rinse and cook in the salted water for 35 min.
  - fr: Pendant ce temps, faites bouillir à part les feuilles de taro, le gnangnan, les tomates, l’oignon et le piment 30 min. Égouttez et mixez très fin.
    en: Meanwhile, separately boil the taro leaves, turkey berries, tomatoes, onion and Scotch bonnet for 30 min. Drain and blend very smooth.
  - fr: Versez cette purée sur les escargots, ajoutez les champignons et le silure fumé et laissez mijoter 25 min.
    en: Pour this over the snails, add the mushrooms and smoked catfish and simmer for 25 min.
  - fr: Délayez la farine de plantain et la fécule de manioc dans deux fois leur volume d’eau. Battez 10 min sur feu moyen, façonnez ce fufu en boules et couvrez-les de soupe.
    en: Mix the plantain flour and cassava starch with twice their volume of water. Beat over medium heat for 10 min, shape this fufu and cover it with soup.
    for_starch: true
