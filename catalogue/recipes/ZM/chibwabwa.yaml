title: {fr: Chibwabwa, en: Chibwabwa}
aliases: [pumpkin leaves, feuilles de courge]
summary:
  fr: Feuilles de courge à peine étuvées avec tomate et oignon, le légume préféré de la saison des pluies.
  en: Pumpkin leaves lightly steamed with tomato and onion, the favourite vegetable of the rains.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
starch: {side: zm-nshima, dish: {fr: Chibwabwa, en: Chibwabwa}, alternatives: [zm-nshima-ya-tute]}
art: {vessel: calabash, plating: beside, base: ball, sauce: leafy green, toppings: [tomato]}
ingredients:
  - 650 g pumpkin_leaves
  - 100 ml water
  - 3 tomato | en dés | diced
  - 1 onion | haché | chopped
  - 2 tbsp vegetable_oil
  - 1.2 l water for_starch | pour le nshima | for the nshima
  - 350 g maize_flour for_starch
  - salt
steps:
  - fr: Pliez la queue de chaque feuille de courge et tirez les fibres jusqu’au bout des nervures. Lavez, roulez et coupez en lanières.
    en: Bend back the stalk of each pumpkin leaf and draw the fibres down to the ends of the veins. Wash, roll up and cut into strips.
  - fr: Faites bouillir l’eau avec du sel, ajoutez les feuilles et couvrez 5 min.
    en: Boil the water with some salt, add the leaves and cover for 5 min.
  - fr: Ajoutez les tomates, l’oignon et l’huile, et cuisez 8 min à découvert, jusqu’à ce qu’il n’y ait plus de jus.
    en: Add the tomatoes, onion and oil, and cook uncovered for 8 min, until no liquid is left.
  - fr: Pendant ce temps, épaississez légèrement l’eau avec un peu de farine de maïs et laissez bouillir 10 min. Ajoutez le reste et tournez le nshima 6 min.
    en: Meanwhile, lightly thicken the water with a little maize flour and let it boil for 10 min. Add the rest and stir the nshima for 6 min.
    for_starch: true
