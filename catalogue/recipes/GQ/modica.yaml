title: {fr: Poisson sauce modica, en: Fish in modica sauce}
aliases: [salsa de modica, modika, pescado con chocolate]
summary:
  fr: Poisson frais et crabe dans la sauce de mangue sauvage que l’on surnomme « chocolate » dans le pays.
  en: Fresh fish and crab in the bush mango sauce known locally as “chocolate”.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 1
freezes: true
starch: {side: cm-baton-de-manioc, dish: {fr: Poisson sauce modica, en: Fish in modica sauce}, alternatives: [cm-plantains-verts-bouillis, ci-riz-blanc]}
art: {vessel: bowl, plating: beside, base: sticks, sauce: smooth brown, toppings: [crab, fish_steak]}
ingredients:
  - 600 g grouper | en darnes | in steaks
  - 2 crab optional | nettoyés | cleaned
  - 70 g ogbono | moulu | ground
  - 1 onion
  - 1 tomato
  - 1 scotch_bonnet optional
  - 800 ml water
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Coupez les crabes en deux et faites-les bouillir 15 min dans l’eau salée avec l’oignon, la tomate et le piment hachés.
    en: Halve the crabs and boil them for 15 min in the salted water with the chopped onion, tomato and Scotch bonnet.
  - fr: Remuez l’ogbono 4 min dans une poêle chaude, jusqu’à ce qu’il fonde et brunisse, puis fouettez-le dans le bouillon.
    en: Stir the ogbono in a hot pan for 4 min, until it melts and browns, then whisk it into the broth.
  - fr: Après 8 min, ajoutez le mérou et laissez-le cuire 10 min sans remuer.
    en: After 8 min, add the grouper and let it cook undisturbed for 10 min.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec la modica.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the modica.
    for_starch: true
  - fr: Répartissez le poisson, les crabes et la sauce dans des bols.
    en: Divide the fish, crabs and sauce among bowls.
