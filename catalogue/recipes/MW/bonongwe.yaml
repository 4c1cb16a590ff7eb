title: {fr: Bonongwe, en: Bonongwe}
aliases: [bonongwe ndi nsima]
summary:
  fr: L’amarante qui lève seule entre les rangs de maïs, cuite dans son eau avec de la tomate, pour le nsima.
  en: The amaranth that comes up by itself between the maize rows, cooked in its own moisture with tomato, for nsima.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
starch: {side: mw-nsima, dish: {fr: Bonongwe, en: Bonongwe}, alternatives: [mw-kondowole-nature]}
art: {vessel: clay, plating: beside, base: ball, sauce: leafy dark_green, toppings: [tomato]}
ingredients:
  - 750 g amaranth_leaves
  - 3 tomato | en tranches | sliced
  - 1 onion | émincé | sliced
  - 2 tbsp vegetable_oil
  - 1.2 l water for_starch | pour le nsima | for the nsima
  - 350 g maize_flour for_starch
  - salt
steps:
  - fr: Gardez les feuilles et les pointes tendres de l’amarante, sans les épis de graines, et lavez-les jusqu’à ce qu’il n’y ait plus de terre.
    en: Keep the leaves and soft tips of the amaranth, without the seed heads, and wash until no soil is left.
  - fr: Mettez-les ruisselantes dans une marmite, salez et couvrez de l’oignon, des tomates et de l’huile. Fermez et cuisez 8 min à feu moyen.
    en: Put them, dripping, into a pot, add salt and top with the onion, tomatoes and oil. Close and cook over medium heat for 8 min.
  - fr: Découvrez, mélangez et laissez le jus réduire 5 min.
    en: Uncover, mix and let the juices reduce for 5 min.
  - fr: Pendant ce temps, semez un peu de farine de maïs sur l’eau chaude et faites bouillir 10 min ; battez-y le reste jusqu’à ce que le nsima se détache de la marmite.
    en: Meanwhile, scatter a little maize flour over the hot water and boil for 10 min; beat in the rest until the nsima pulls from the pot.
    for_starch: true
