title: {fr: Lacciri et haako, en: Lacciri with haako}
aliases: [hakko, hakou, lathiri hako]
summary:
  fr: Couscous de mil sous des feuilles de niébé aux haricots, le dîner de la vallée du fleuve, ici sans viande ni poisson.
  en: Millet couscous under cowpea leaves with beans, the dinner of the river valley, here without meat or fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: regional
keeps: 3
freezes: true
starch: {side: sn-thiere-nature, dish: {fr: Haako, en: Haako}, alternatives: [sn-riz-blanc]}
art: {vessel: enamel, plating: beside, base: couscous tan, sauce: leafy dark_green, toppings: [beans cream]}
ingredients:
  - 100 g black_eyed_peas
  - 1.3 l water | pour la sauce | for the sauce
  - 400 g cowpea_leaves | ciselées | shredded
  - 70 g egusi | moulu, à défaut de graines de pastèque | ground, standing in for watermelon seeds
  - 1 onion | pilé | pounded
  - 0.5 tsp black_pepper
  - 280 g millet_couscous for_starch
  - salt
steps:
  - fr: Faites bouillir fortement le niébé 10 min dans l’eau. Ajoutez les feuilles de niébé et continuez 25 min à feu moyen.
    en: Boil the black-eyed beans hard in the water for 10 min. Add the cowpea leaves and continue over medium heat for 25 min.
  - fr: Incorporez l’égousi, l’oignon, le poivre et du sel. Laissez mijoter 30 min, jusqu’à ce que les feuilles soient presque noires.
    en: Stir in the egusi, onion, pepper and salt. Simmer for 30 min, until the leaves are almost black.
  - fr: Pendant ce temps, faites boire son volume d’eau au couscous de mil et chauffez-le 15 min à la vapeur.
    en: Meanwhile, let the millet couscous take up its own volume of water and heat it in a steamer for 15 min.
    for_starch: true
  - fr: Mouillez-le du jus vert, puis étalez le haako dessus.
    en: Moisten it with the green liquor, then spread the haako over it.
    for_starch: true
