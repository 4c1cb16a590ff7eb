title: {fr: Couscous au lait, en: Couscous with milk}
summary:
  fr: Le couscous des soirs sans viande, simplement beurré et mouillé de lait tiède.
  en: Couscous for meatless evenings, simply buttered and moistened with warm milk.
type: main
meals: [breakfast, dinner]
servings: 4
minutes: 25
frequency: everyday
occasions: [suhoor]
keeps: 0
art: {vessel: bowl, plating: beside, base: couscous tan, sauce: creamy white, toppings: [butter]}
ingredients:
  - 320 g couscous | complet de préférence | wholemeal if possible
  - 320 ml water
  - 1 tbsp ghee
  - 800 ml milk
  - 2 pinch salt
steps:
  - fr: Faites absorber l’eau salée au couscous pendant 5 min, puis passez-le 12 min à la vapeur.
    en: Let the couscous absorb the salted water for 5 min, then steam it for 12 min.
  - fr: Roulez-le avec le ghee dans un grand bol, jusqu’à ce qu’il n’y ait plus de mottes.
    en: Roll it with the ghee in a large bowl until no clumps remain.
  - fr: Chauffez le lait 3 min et versez-le peu à peu sur le grain, à mesure que l’on mange.
    en: Warm the milk for 3 min and pour it over the grain little by little as you eat.
