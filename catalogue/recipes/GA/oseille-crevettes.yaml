title: {fr: Oseille aux crevettes, en: Sorrel with prawns}
aliases: [oseille gabonaise]
summary:
  fr: Compotée d’oseille et d’oignons garnie de crevettes, servie à midi sur la côte avec des tubercules.
  en: Sorrel and onions cooked down and studded with prawns, served at midday on the coast with tubers.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
art: {vessel: enamel, plating: beside, base: tubers orange, sauce: leafy khaki, toppings: [prawn]}
ingredients:
  - 450 g sorrel_leaves
  - 500 g prawns
  - 2 onion | hachés | chopped
  - 2 clove garlic | écrasé | crushed
  - 3 tbsp vegetable_oil
  - 4 sweet_potato
  - salt
steps:
  - fr: Faites bouillir 18 min les patates douces pelées, en gros morceaux.
    en: Put the peeled sweet potatoes, in large pieces, on to boil for 18 min.
  - fr: Pendant ce temps, blanchissez l’oseille 4 min et pressez-la dans une passoire, puis faites dorer les oignons et l’ail 8 min dans l’huile.
    en: Meanwhile, blanch the sorrel for 4 min and press it in a sieve, then brown the onions and garlic in the oil for 8 min.
  - fr: Ajoutez les crevettes décortiquées, puis l’oseille, salez et remuez 6 min, jusqu’à ce que les crevettes soient opaques.
    en: Add the peeled prawns, then the sorrel, season and stir for 6 min, until the prawns are opaque.
  - fr: Servez avec les patates, dont la douceur équilibre l’acidité.
    en: Serve with the sweet potatoes, which balance the sourness.
