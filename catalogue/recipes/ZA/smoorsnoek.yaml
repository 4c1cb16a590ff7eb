title: {fr: Smoorsnoek, en: Smoorsnoek}
aliases: [smoorvis]
summary:
  fr: Poisson fumé cuit à l’étouffée avec des oignons et des pommes de terre, le souper économe des ports du Cap.
  en: Smoked fish smothered with onions and potatoes, the thrifty supper of Cape harbours.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
art: {vessel: skillet, plating: beside, base: rice, sauce: onion tan, toppings: [smoked_fish, potato, lime yellow]}
ingredients:
  - 350 g smoked_fish | snoek si possible | snoek if possible
  - 2 potato | en petits dés | finely diced
  - 2 onion | émincés | sliced
  - 2 tomato | hachées | chopped
  - 1 green_chilli
  - 2 tbsp vegetable_oil
  - 240 g rice
  - 0.5 lemon
steps:
  - fr: Faites rissoler les oignons et les pommes de terre 8 min dans l’huile. Ajoutez les tomates, le piment émincé et un peu d’eau et laissez cuire à couvert 10 min.
    en: Sauté the onions and potatoes in the oil for 8 min. Add the tomatoes, sliced chilli and a little water and cook, covered, for 10 min.
  - fr: Pendant ce temps, cuisez le riz 14 min à grande eau et effeuillez le poisson fumé en retirant toutes les arêtes.
    en: Meanwhile, boil the rice for 14 min and flake the smoked fish, removing all the bones.
  - fr: Mêlez le poisson aux légumes et laissez-le chauffer 5 min à couvert.
    en: Fold the fish into the vegetables and let it heat, covered, for 5 min.
  - fr: Pressez le citron dessus et servez sur le riz.
    en: Squeeze the lemon over and serve on the rice.
