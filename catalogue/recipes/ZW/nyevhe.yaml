title: {fr: Nyevhe, en: Nyevhe}
aliases: [ulude, runi, nyevhe ine dovi]
summary:
  fr: Feuilles amères cueillies dans les champs, longuement bouillies puis liées au beurre de cacahuète.
  en: Bitter leaves gathered in the fields, boiled at length and then bound with peanut butter.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 2
freezes: true
starch: {side: zw-sadza, dish: {fr: Nyevhe, en: Nyevhe}, alternatives: [zw-sadza-remhunga, zw-sadza-rezviyo]}
art: {vessel: clay, plating: beside, base: ball, sauce: leafy khaki, toppings: [tomato]}
ingredients:
  - 600 g spider_plant_leaves
  - 2 tomato | hachées | chopped
  - 1 onion | haché | chopped
  - 4 tbsp peanut_paste
  - 150 ml water | chaude | hot
  - 1.1 l water for_starch | pour le sadza | for the sadza
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: "Faites bouillir les feuilles de cléome 40 min dans une grande marmite d’eau. Goûtez-en une : si elle est trop amère, rincez-les en les égouttant."
    en: "Boil the spider plant leaves for 40 min in a big pot of water. Taste one: if it is too bitter, rinse them as you drain."
  - fr: Remettez-les sur le feu avec les tomates, l’oignon et du sel, et cuisez 8 min à couvert.
    en: Return them to the heat with the tomatoes, onion and salt, and cook covered for 8 min.
  - fr: Détendez la pâte d’arachide avec l’eau chaude, mêlez-la aux feuilles et laissez 8 min à feu doux.
    en: Loosen the peanut butter with the hot water, fold it through the leaves and leave on low heat for 8 min.
  - fr: Pendant ce temps, cuisez 15 min dans l’eau un tiers de la farine de maïs, en remuant au début, puis raffermissez le sadza avec le reste.
    en: Meanwhile, cook a third of the maize flour in the water for 15 min, stirring at first, then stiffen the sadza with the rest.
    for_starch: true
