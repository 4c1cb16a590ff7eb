title: {fr: Ndolé, en: Ndolé}
aliases: [ndolè, ndole aux crevettes, bitterleaf stew]
summary:
  fr: Feuilles amères fondues dans une crème d’arachides avec bœuf et crevettes, le plat sawa de toutes les fêtes.
  en: Bitter greens in a pale peanut cream with beef and prawns, the Sawa dish of every celebration.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 120
festive: true
frequency: everyday
occasions: [ceremony, christmas]
keeps: 2
freezes: true
goes_with: [cm-sauce-piment]
starch: {side: cm-baton-de-manioc, dish: {fr: Ndolé, en: Ndolé}, alternatives: [cm-miondo, cm-plantains-frits, cm-plantains-bouillis, ci-riz-blanc, ci-igname-nature]}
art: {vessel: plate, plating: beside, base: sticks, sauce: leafy green gold, toppings: [prawn, meat, onion]}
ingredients:
  - 500 g bitterleaf | déjà lavées, fraîches ou surgelées | ready washed, fresh or frozen
  - 600 g beef | en cubes | cubed
  - 300 g raw_peanuts | sans peau | skinned
  - 300 g prawns optional
  - 3 onion
  - 5 clove garlic
  - 20 g ginger
  - 3 tbsp ground_crayfish
  - 1 stock_cube
  - 6 tbsp vegetable_oil
  - 6 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Couvrez le bœuf d’eau, ajoutez le cube et du sel, et laissez frémir 1 h, jusqu’à ce qu’il soit tendre.
    en: Cover the beef with water, add the stock cube and salt, and simmer for 1 h, until tender.
  - fr: Pendant ce temps, faites bouillir les feuilles de ndolé 15 min, rincez-les et pressez-les. Rincez encore si l’amertume reste forte.
    en: Meanwhile, boil the bitterleaf for 15 min, rinse and squeeze it. Rinse again if it is still very bitter.
  - fr: Faites bouillir les arachides 10 min, égouttez-les, puis mixez-les avec l’ail, le gingembre, un tiers des oignons et juste assez d’eau pour obtenir une crème un peu granuleuse.
    en: Boil the peanuts for 10 min, drain, then blend with the garlic, ginger, a third of the onions and just enough water for a slightly grainy cream.
  - fr: Versez cette crème sur la viande et son bouillon. Cuisez 20 min à feu moyen en raclant souvent le fond.
    en: Pour this cream over the meat and its broth. Cook for 20 min over medium heat, scraping the bottom often.
  - fr: Émiettez les feuilles dans la marmite, ajoutez la poudre de crevettes et laissez mijoter 10 min.
    en: Crumble the leaves into the pot, add the ground crayfish and simmer for 10 min.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec le ndolé.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the ndolé.
    for_starch: true
  - fr: Faites blondir le reste des oignons émincés 5 min dans l’huile, saisissez-y les crevettes décortiquées 3 min et renversez le tout, grésillant, sur le ndolé.
    en: Fry the remaining onions, sliced, in the oil for 5 min, add the peeled prawns for 3 min and tip it all, sizzling, over the ndolé.
