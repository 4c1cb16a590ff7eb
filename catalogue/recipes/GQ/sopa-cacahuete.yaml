title: {fr: Soupe d’arachide au poisson fumé, en: Peanut soup with smoked fish}
aliases: [sopa de cacahuete]
summary:
  fr: Une soupe d’arachide sans friture, au poisson fumé, que les villages du Río Muni mangent avec du manioc.
  en: A peanut soup with smoked fish and nothing fried, eaten with cassava in the villages of Río Muni.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
starch: {side: cm-manioc-bouilli, dish: {fr: Soupe d’arachide au poisson fumé, en: Peanut soup with smoked fish}, alternatives: [cm-baton-de-manioc, ci-riz-blanc, cm-plantains-verts-bouillis]}
art: {vessel: clay, plating: beside, base: tubers white, sauce: creamy tan, toppings: [smoked_fish]}
ingredients:
  - 140 g peanut_paste
  - 260 g smoked_fish | sans arêtes | boned
  - 1 onion
  - 1 tomato
  - 1 scotch_bonnet optional
  - 4 sprig scent_leaf
  - 1 l water
  - 1 kg cassava for_starch
  - salt
steps:
  - fr: Dissolvez la pâte d’arachide dans l’eau tiédie, ajoutez l’oignon et la tomate râpés, et faites bouillir doucement 20 min en surveillant l’écume.
    en: Dissolve the peanut paste in the warmed water, add the grated onion and tomato, and boil gently for 20 min, watching the foam.
  - fr: Pendant ce temps, pelez le manioc, ôtez son cœur fibreux et faites-le bouillir 30 min à grande eau, jusqu’à ce qu’il soit tendre. Jetez cette eau.
    en: Meanwhile, peel the cassava, cut away its stringy core and boil it for 30 min in lots of water, until soft. Throw that water out.
    for_starch: true
  - fr: Ajoutez à la soupe le poisson fumé lavé, le piment entier, le basilic africain et du sel. Cuisez encore 18 min, jusqu’à ce qu’elle soit veloutée.
    en: Add the washed smoked fish, whole Scotch bonnet, scent leaf and salt to the soup. Cook for 18 min more, until velvety.
