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
art: {vessel: plate, plating: beside, base: sticks, sauce: smooth dark_brown, toppings: [drumstick]}
ingredients:
  - 1 kg chicken | en morceaux | in pieces
  - 90 g ogbono | ou pain d’odika râpé | or grated odika cake
  - 1 onion
  - 2 clove garlic
  - 20 g dried_shrimp
  - 1 scotch_bonnet
  - 1 tbsp vegetable_oil
  - 750 ml water
  - 4 cassava_stick | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Faites rissoler le poulet 10 min dans l’huile. Ajoutez l’oignon et l’ail hachés, les crevettes séchées, l’eau et du sel, et cuisez 20 min.
    en: Brown the chicken in the oil for 10 min. Add the chopped onion and garlic, dried shrimp, water and salt, and cook for 20 min.
  - fr: Torréfiez l’ogbono moulu 8 min à feu doux, jusqu’à obtenir un brun très foncé. Ainsi grillé, il ne file plus.
    en: Roast the ground ogbono for 8 min over low heat, to a very dark brown. Toasted this far, it no longer draws.
  - fr: Faites-le fondre dans un peu de bouillon et versez-le sur le poulet avec le piment entier.
    en: Melt it in a little broth and pour it over the chicken with the whole Scotch bonnet.
  - fr: Laissez épaissir 20 min, jusqu’à ce que le jus du poulet soit clair, et servez avec les bâtons de manioc.
    en: Thicken for 20 min, until the chicken juices run clear, and serve with the cassava sticks.
