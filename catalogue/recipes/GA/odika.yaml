title: {fr: Poulet à l’odika, en: Chicken in odika}
aliases: [odika, chocolat indigène, ndok]
summary:
  fr: Poulet dans une sauce sombre d’amandes de mangue sauvage torréfiées, le « chocolat » des grands repas gabonais.
  en: Chicken in a dark sauce of roasted bush mango kernels, the “chocolate” of great Gabonese meals.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
festive: true
frequency: sometimes
occasions: [ceremony, christmas]
keeps: 3
freezes: true
starch: {side: cm-baton-de-manioc, dish: {fr: Poulet à l’odika, en: Chicken in odika}, alternatives: [cm-plantains-verts-bouillis, cm-ntouba, ci-riz-blanc]}
art: {vessel: plate, plating: beside, base: sticks, sauce: smooth dark_brown, toppings: [drumstick]}
ingredients:
  - 1 kg chicken | en morceaux | in pieces
  - 90 g ogbono | ou bloc d’odika râpé | or grated odika block
  - 1 onion
  - 2 clove garlic
  - 20 g dried_shrimp
  - 1 scotch_bonnet optional
  - 1 tbsp vegetable_oil
  - 750 ml water
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Faites rissoler le poulet 10 min dans l’huile. Ajoutez l’oignon et l’ail hachés, les crevettes séchées, l’eau et du sel, et cuisez 20 min.
    en: Brown the chicken in the oil for 10 min. Add the chopped onion and garlic, dried shrimp, water and salt, and cook for 20 min.
  - fr: Torréfiez l’ogbono moulu 8 min à feu doux, jusqu’à obtenir un brun très foncé. Ainsi grillé, il ne file plus.
    en: Roast the ground ogbono for 8 min over low heat, to a very dark brown. Toasted this far, it no longer draws.
  - fr: Faites-le fondre dans un peu de bouillon et versez-le sur le poulet avec le piment entier.
    en: Melt it in a little broth and pour it over the chicken with the whole Scotch bonnet.
  - fr: Laissez épaissir 20 min, jusqu’à ce que le jus du poulet soit clair.
    en: Thicken for 20 min, until the chicken juices run clear.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec l’odika.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the odika.
    for_starch: true
