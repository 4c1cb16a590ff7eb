title: {fr: Mhamsa au lait, en: Mhamsa in milk}
aliases: [mhamsa bel hlib, محمصة بالحليب]
summary:
  fr: Petites perles de semoule cuites dans le lait, le bol réconfortant du matin ou d’un souper léger.
  en: Little semolina pearls cooked in milk, a comforting bowl for the morning or a light supper.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 25
frequency: everyday
occasions: [suhoor]
keeps: 1
art: {vessel: clay, plating: pool, sauce: beans cream, toppings: [butter]}
ingredients:
  - 240 g berkoukes | à petits grains | small-grained
  - 700 ml water
  - 700 ml milk
  - 20 g butter
  - 2 pinch oregano
  - salt
steps:
  - fr: Faites bouillir le berkoukes 12 min dans l’eau salée, jusqu’à ce qu’il l’ait presque toute bue.
    en: Boil the berkoukes in the salted water for 12 min, until it has absorbed nearly all of it.
  - fr: Ajoutez le lait et l’origan et laissez frémir 7 min en décollant le fond.
    en: Add the milk and oregano and simmer for 7 min, keeping the bottom from sticking.
  - fr: Faites-y fondre le beurre et servez vite, car les perles épaississent en attendant.
    en: Melt in the butter and serve quickly, as the pearls thicken on standing.
