title: {fr: Oseille aux crevettes, en: Sorrel with prawns}
aliases: [oseille gabonaise]
summary:
  fr: Compotée d’oseille et d’oignons garnie de crevettes, servie à midi sur la côte avec des tubercules.
  en: Sorrel and onions cooked down and studded with prawns, served at midday on the coast with tubers.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 1
starch: {side: cm-patates-douces-bouillies, dish: {fr: Oseille aux crevettes, en: Sorrel with prawns}, alternatives: [cm-baton-de-manioc, ci-riz-blanc]}
art: {vessel: enamel, plating: beside, base: tubers orange, sauce: leafy khaki, toppings: [prawn]}
ingredients:
  - 450 g sorrel_leaves
  - 500 g prawns
  - 2 onion | hachés | chopped
  - 2 clove garlic | écrasé | crushed
  - 3 tbsp vegetable_oil
  - 4 sweet_potato for_starch
  - salt
steps:
  - fr: Blanchissez l’oseille 4 min et pressez-la dans une passoire, puis faites dorer les oignons et l’ail 8 min dans l’huile.
    en: Blanch the sorrel for 4 min and press it in a sieve, then brown the onions and garlic in the oil for 8 min.
  - fr: Pendant ce temps, faites bouillir 18 min les patates douces pelées, en gros morceaux.
    en: Meanwhile, boil the peeled sweet potatoes, in large pieces, for 18 min.
    for_starch: true
  - fr: Ajoutez les crevettes décortiquées, puis l’oseille, salez et remuez 6 min, jusqu’à ce que les crevettes soient opaques.
    en: Add the peeled prawns, then the sorrel, season and stir for 6 min, until the prawns are opaque.
  - fr: Servez avec les patates, dont la douceur équilibre l’acidité.
    en: Serve with the sweet potatoes, which balance the sourness.
    for_starch: true
