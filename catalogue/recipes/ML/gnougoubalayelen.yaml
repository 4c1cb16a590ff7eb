title: {fr: Gnougoubalayelen, en: Gnougoubalayelen}
aliases: [gnougoubalyelen, couscous aux feuilles de sofon]
summary:
  fr: Couscous cuit avec la corète sauvage de l’hivernage, ici dans sa version simple aux oignons.
  en: Couscous steamed with the wild jute leaves of the rains, here in its plain version with onions.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
art: {vessel: calabash, plating: crown, base: couscous green, toppings: [onion caramel, leaves]}
ingredients:
  - 320 g millet_couscous
  - 250 g jute_leaves
  - 3 onion | émincés | sliced
  - 4 tbsp vegetable_oil
  - 1 vegetable_stock_cube
steps:
  - fr: Faites gonfler le couscous de mil 10 min avec les trois quarts de son volume d’eau.
    en: Let the millet couscous swell for 10 min with three quarters of its volume of water.
  - fr: Pendant ce temps, lavez les feuilles de corète, séchez-les parfaitement pour qu’elles ne collent pas, et hachez-les.
    en: Meanwhile, wash the jute leaves, dry them completely so they do not turn sticky, and chop them.
  - fr: Mêlez-les au grain et cuisez le tout 22 min à la vapeur, jusqu’à ce qu’elles soient vert sombre et tendres.
    en: Mix them through the grain and steam together for 22 min, until they are dark green and tender.
  - fr: Blondissez les oignons 8 min dans l’huile, émiettez-y le cube de bouillon et brassez avec le mil.
    en: Fry the onions in the oil for 8 min until pale gold, crumble in the stock cube and toss with the millet.
