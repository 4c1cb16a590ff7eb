title: {fr: Bouillon de carpe, en: Gabonese fish broth}
aliases: [bouillon de poisson pimenté]
summary:
  fr: La « carpe » de l’Ogooué, un tilapia, dans un bouillon citronné et pimenté qui remet d’aplomb le dimanche matin.
  en: Ogooué “carp”, really tilapia, in a hot, lemony broth that puts people right on Sunday morning.
type: soup
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
starch: {side: cm-baton-de-manioc, dish: {fr: Bouillon de carpe, en: Gabonese fish broth}, alternatives: [cm-plantains-verts-bouillis, ci-riz-blanc]}
art: {vessel: bowl, plating: pool, sauce: clear orange, toppings: [fish, leaves, chilli]}
ingredients:
  - 1 kg tilapia | écaillé, vidé et coupé en deux | scaled, gutted and halved
  - 3 tomato
  - 1 onion
  - 3 clove garlic
  - 60 g sorrel_leaves
  - 1 scotch_bonnet optional
  - 1 lime
  - 1 l water
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Râpez les tomates, l’oignon et l’ail dans l’eau, salez et faites bouillir 10 min avec le piment percé.
    en: Grate the tomatoes, onion and garlic into the water, season and boil for 10 min with the pierced Scotch bonnet.
  - fr: Baissez le feu, immergez le tilapia et posez l’oseille dessus.
    en: Lower the heat, submerge the tilapia and lay the sorrel on top.
  - fr: Pochez 12 min, jusqu’à ce que la chair soit blanche à l’arête.
    en: Poach for 12 min, until the flesh is white at the bone.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec le bouillon.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the broth.
    for_starch: true
  - fr: Pressez le citron vert dans les bols.
    en: Squeeze the lime into the bowls.
