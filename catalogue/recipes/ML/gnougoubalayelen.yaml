title: {fr: Gnougoubalayelen, en: Gnougoubalayelen}
aliases: [gnougoubalyelen, couscous aux feuilles de sofon]
summary:
  fr: Couscous de mil cuit avec le sofon, la corète sauvage de l’hivernage, et servi avec des oignons et du poisson frit.
  en: Millet couscous steamed with sofon, the wild jute leaves of the rains, and served with onions and fried fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: regional
keeps: 1
art: {vessel: enamel, plating: crown, base: couscous khaki, toppings: [fish_steak, onion caramel, leaves]}
ingredients:
  - 320 g millet_couscous
  - 250 g jute_leaves
  - 3 onion | émincés | sliced
  - 4 tbsp vegetable_oil
  - 1 vegetable_stock_cube
  - 600 g tilapia | écaillé, vidé, en tronçons | scaled, gutted, in thick pieces
steps:
  - fr: Faites gonfler le couscous de mil 10 min avec les trois quarts de son volume d’eau.
    en: Let the millet couscous swell for 10 min with three quarters of its volume of water.
  - fr: Pendant ce temps, lavez les feuilles de corète, séchez-les parfaitement pour qu’elles ne collent pas, et hachez-les.
    en: Meanwhile, wash the jute leaves, dry them completely so they do not turn sticky, and chop them.
  - fr: Mêlez-les au grain et cuisez le tout 22 min à la vapeur, jusqu’à ce qu’elles soient vert sombre et tendres.
    en: Mix them through the grain and steam together for 22 min, until they are dark green and tender.
  - fr: Pendant ce temps, séchez le tilapia et faites-le frire dans l’huile à feu moyen, 5 min par face. Sortez-le et effeuillez sa chair en ôtant les arêtes.
    en: Meanwhile, dry the tilapia and fry it in the oil over medium heat, 5 min a side. Lift it out and flake the flesh, removing the bones.
  - fr: Faites blondir les oignons 8 min dans la même huile, émiettez-y le cube de bouillon, puis mêlez-les au mil avec le poisson.
    en: Fry the onions in the same oil for 8 min until pale gold, crumble in the stock cube, then toss them through the millet with the fish.
