title: {fr: Zaalouk, en: Zaalouk}
aliases: [zaâlouk, salade d’aubergines, زعلوك]
summary:
  fr: Aubergines et tomates compotées à l’ail et au cumin, la salade cuite qui ouvre presque tous les repas.
  en: Aubergines and tomatoes stewed with garlic and cumin, the cooked salad that opens nearly every meal.
type: starter
servings: 4
minutes: 50
frequency: everyday
keeps: 3
freezes: true
art: {vessel: clay, plating: pool, sauce: chunky rust gold, toppings: [olive black, lime yellow], finish: herbs}
ingredients:
  - 2 aubergine
  - 4 tomato | pelées et concassées | peeled and chopped
  - 3 clove garlic | écrasé | crushed
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 2 tsp paprika
  - 1.5 tsp cumin
  - 4 tbsp olive_oil
  - 0.5 lemon
  - salt
steps:
  - fr: Fendez les aubergines et passez-les 18 min sous le gril, peau vers le haut, jusqu’à ce qu’elle noircisse. Récupérez la chair.
    en: Split the aubergines and grill them skin side up for 18 min, until blackened. Scoop out the flesh.
  - fr: Pendant ce temps, faites fondre les tomates 12 min dans l’huile avec l’ail, le paprika, le cumin et du sel.
    en: Meanwhile, cook down the tomatoes in the oil for 12 min with the garlic, paprika, cumin and salt.
  - fr: Ajoutez les aubergines et la coriandre et écrasez 15 min sur le feu, jusqu’à ce que toute l’eau soit partie.
    en: Add the aubergines and coriander and mash over the heat for 15 min, until all the liquid has gone.
  - fr: Ajoutez un filet de citron et servez tiède ou froid.
    en: Add a squeeze of lemon and serve warm or cold.
