title: {fr: Umphokoqo, en: Umphokoqo}
aliases: [African salad, umvubo, krummelpap]
summary:
  fr: Miettes de maïs refroidies et noyées d’amasi, le repas xhosa des matins d’été.
  en: Cooled maize crumbs drowned in amasi, the Xhosa meal for summer mornings.
type: breakfast
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: couscous cream, sauce: creamy white}
ingredients:
  - 280 g maize_flour
  - 350 ml water
  - 750 ml soured_milk | amasi | amasi
  - 0.5 tsp salt
steps:
  - fr: Faites bouillir l’eau avec le sel, déposez-y la farine de maïs en cône et laissez cuire à couvert 3 min.
    en: Boil the water with the salt, pour in the maize flour in a cone and cook, covered, for 3 min.
  - fr: Émiettez à la fourchette, puis laissez étuver 25 min à feu très doux ; les grains doivent être secs et légers.
    en: Fork it into crumbs, then steam over very low heat for 25 min; the grains should be dry and light.
  - fr: Renversez dans un grand plat et aérez 15 min, jusqu’à ce qu’il ne fume plus.
    en: Turn into a wide dish and toss for 15 min, until it stops steaming.
  - fr: Servez dans des bols, avec le lait caillé froid versé dessus.
    en: Serve in bowls with the cold soured milk poured over.
