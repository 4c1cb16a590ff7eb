title: {fr: Boulettes de courge au poisson fumé, en: Squash seed dumplings with smoked fish}
summary:
  fr: Des boulettes de graines de courge moulues, pochées dans une sauce tomate au poisson fumé.
  en: Dumplings of ground squash seeds, poached in a tomato sauce with smoked fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 2
freezes: true
starch: {side: cd-chikwangue, dish: {fr: Boulettes de courge au poisson fumé, en: Squash seed dumplings with smoked fish}, alternatives: [cd-fufu-de-manioc, ci-riz-blanc]}
art: {vessel: enamel, plating: beside, base: sticks cream, sauce: chunky red, toppings: [meatball cream, smoked_fish]}
ingredients:
  - 180 g egusi | moulu | ground
  - 200 g smoked_fish | sans arêtes | boned
  - 4 spring_onion
  - 2 clove garlic
  - 1 onion
  - 4 tomato
  - 2 tbsp vegetable_oil
  - 650 ml water
  - 4 cassava_stick for_starch | achetés cuits | bought cooked
  - 1 tsp salt
steps:
  - fr: Pilez les oignons verts, l’ail et la moitié du sel. Pétrissez-les avec l’égousi et quelques cuillerées de l’eau, puis roulez de petites boulettes.
    en: Pound the spring onions, garlic and half the salt. Knead with the egusi and a few spoonfuls of the water, then roll into small dumplings.
  - fr: Faites compoter l’oignon et les tomates hachés 8 min dans l’huile. Ajoutez le poisson fumé, le reste de l’eau et du sel, et portez à ébullition.
    en: Stew the chopped onion and tomatoes in the oil for 8 min. Add the smoked fish and the remaining water and salt, and bring to the boil.
  - fr: Glissez-y les boulettes et cuisez 25 min à couvert et à feu doux, sans les toucher, jusqu’à ce qu’elles soient fermes au centre.
    en: Slide in the dumplings and cook, covered, for 25 min on low without touching them, until firm in the centre.
  - fr: Pendant ce temps, assouplissez les bâtons de manioc 10 min à la vapeur et tranchez-les.
    en: Meanwhile, soften the cassava sticks over steam for 10 min and slice them.
    for_starch: true
