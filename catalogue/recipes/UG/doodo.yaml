title: {fr: Doodo et patates douces, en: Doodo with sweet potatoes}
aliases: [dodo, lumonde]
summary:
  fr: Amarante cuite à la vapeur sur les patates douces puis passée à l’oignon, un déjeuner tout droit sorti du jardin.
  en: Amaranth steamed on top of the sweet potatoes, then turned with onion, a lunch straight from the garden.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: leaf, plating: beside, base: tubers yellow, sauce: leafy green, toppings: [avocado]}
ingredients:
  - 1.2 kg sweet_potato | pelées, en tronçons | peeled, in chunks
  - 500 g amaranth_leaves
  - 1 onion | émincé | sliced
  - 2 tomato | en dés | diced
  - 2 tbsp vegetable_oil
  - 1 avocado
  - salt
steps:
  - fr: Étuvez les patates douces 14 min dans un fond d’eau, puis couvrez-les des feuilles d’amarante pour 6 min.
    en: Steam the sweet potatoes in a little water for 14 min, then cover them with the amaranth leaves for 6 min.
  - fr: Pendant ce temps, laissez l’oignon et les tomates confire 8 min dans l’huile.
    en: Meanwhile, let the onion and tomatoes cook down in the oil for 8 min.
  - fr: Prélevez les feuilles, roulez-les 2 min dans cette poêle avec du sel et servez avec les patates douces et l’avocat.
    en: Lift off the leaves, roll them in that pan with salt for 2 min and serve with the sweet potatoes and avocado.
