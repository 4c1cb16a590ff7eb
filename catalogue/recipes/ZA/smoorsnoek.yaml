title: {fr: Smoorsnoek, en: Smoorsnoek}
aliases: [smoorvis]
summary:
  fr: Poisson fumé cuit à l’étouffée avec des oignons et des pommes de terre, le souper économe des ports du Cap.
  en: Smoked fish smothered with onions and potatoes, the thrifty supper of Cape harbours.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: regional
keeps: 2
starch: {side: ci-riz-blanc, dish: {fr: Smoorsnoek, en: Smoorsnoek}, alternatives: [za-sliced-bread]}
art: {vessel: skillet, plating: beside, base: rice, sauce: onion tan, toppings: [smoked_fish, potato, lime yellow]}
ingredients:
  - 350 g smoked_fish | snoek si possible | snoek if possible
  - 2 potato | en petits dés | finely diced
  - 2 onion | émincés | sliced
  - 2 tomato | hachées | chopped
  - 1 green_chilli optional
  - 2 tbsp vegetable_oil
  - 240 g rice for_starch
  - 0.5 lemon
  - salt for_starch | pour le riz | for the rice
steps:
  - fr: Faites rissoler les oignons et les pommes de terre 8 min dans l’huile. Ajoutez les tomates, le piment émincé et un peu d’eau et laissez cuire à couvert 10 min.
    en: Sauté the onions and potatoes in the oil for 8 min. Add the tomatoes, sliced chilli and a little water and cook, covered, for 10 min.
  - fr: Pendant ce temps, cuisez le riz 14 min à grande eau salée et égouttez-le.
    en: Meanwhile, boil the rice in salted water for 14 min and drain it.
    for_starch: true
  - fr: Effeuillez le poisson fumé en retirant toutes les arêtes, mêlez-le aux légumes et laissez-le chauffer 5 min à couvert.
    en: Flake the smoked fish, removing all the bones, fold it into the vegetables and let it heat, covered, for 5 min.
  - fr: Pressez le citron dessus ; le poisson suffit à saler le plat.
    en: Squeeze the lemon over; the fish salts the dish enough.
