title: {fr: Lombi com pirão, en: Lombi com pirão}
aliases: [lombi]
summary:
  fr: Feuilles de haricot étuvées à la tomate avec une pâte de maïs, le repas quotidien des hauts plateaux du centre.
  en: Bean leaves stewed with tomato beside maize porridge, the daily meal of the central highlands.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
starch: {side: ao-pirao, dish: {fr: Lombi, en: Lombi}, alternatives: [ao-funge]}
art: {vessel: calabash, plating: beside, base: ball white, sauce: leafy dark_green, toppings: [onion]}
ingredients:
  - 550 g cowpea_leaves
  - 2 tomato | concassées | chopped
  - 2 onion | hachés | chopped
  - 2 clove garlic | écrasé | crushed
  - 3 tbsp vegetable_oil
  - 340 g maize_flour for_starch
  - salt
steps:
  - fr: Faites bouillir les feuilles de niébé 15 min, pressez-les et hachez-les.
    en: Boil the cowpea leaves for 15 min, squeeze and chop them.
  - fr: Laissez dorer les oignons et l’ail 7 min dans l’huile, puis ajoutez les tomates, les feuilles et du sel, et cuisez 12 min à feu doux.
    en: Let the onions and garlic brown in the oil for 7 min, then add the tomatoes, leaves and salt, and cook gently for 12 min.
  - fr: Pendant ce temps, chauffez deux fois plus d’eau que de farine de maïs, en volume. Fouettez-y un quart de la farine et portez à ébullition, puis ajoutez le reste et battez 15 min à feu doux.
    en: Meanwhile, heat twice as much water as maize flour, by volume. Whisk in a quarter of the flour and bring to the boil, then add the rest and beat for 15 min over low heat.
    for_starch: true
  - fr: Prélevez le pirão à l’assiette mouillée et servez le lombi à côté.
    en: Scoop out the pirão with a wet plate and serve the lombi next to it.
    for_starch: true
