title: {fr: Soupe de butternut, en: Butternut soup}
aliases: [botterskorsiesop]
summary:
  fr: Velouté de courge à la pomme, au curry et à l’orange, l’entrée de tous les dîners d’hiver.
  en: A smooth squash soup with apple, curry and orange, the starter at every winter dinner.
type: soup
servings: 6
minutes: 45
frequency: sometimes
keeps: 3
freezes: true
goes_with: [za-sliced-bread]
art: {vessel: bowl, plating: pool, sauce: creamy orange, finish: spice}
ingredients:
  - 1 butternut
  - 1 apple
  - 1 onion
  - 25 g butter
  - 2 tsp curry_powder
  - 1 orange
  - 250 ml milk
  - 800 ml water
  - salt
steps:
  - fr: Faites fondre l’oignon haché 5 min dans le beurre avec le curry.
    en: Soften the chopped onion in the butter with the curry powder for 5 min.
  - fr: Ajoutez la courge butternut et la pomme, pelées et en cubes, l’eau et du sel. Cuisez 22 min, jusqu’à ce qu’elles s’écrasent.
    en: Add the peeled, cubed butternut squash and apple, the water and salt. Cook for 22 min, until they crush easily.
  - fr: Mixez avec le lait, réchauffez, puis ajoutez hors du feu le jus de l’orange et un peu de son zeste.
    en: Blend with the milk, reheat, then off the heat add the orange juice and a little of its zest.
