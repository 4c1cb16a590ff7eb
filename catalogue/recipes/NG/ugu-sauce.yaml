title: {fr: Sauce d’ugu et riz, en: Ugu sauce with rice}
aliases: [vegetable sauce, ugwu sauce]
summary:
  fr: Feuilles de courge cannelée à peine tombées dans la tomate, un dîner de semaine, ici sans viande ni poisson.
  en: Fluted pumpkin leaves barely wilted in fresh tomato, a weekday supper, here without meat or fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: clay, plating: beside, base: rice, sauce: leafy green, toppings: [tomato, onion]}
ingredients:
  - 320 g rice
  - 400 g fluted_pumpkin_leaves
  - 5 tomato | en dés | diced
  - 2 onion | émincés | sliced
  - 1 scotch_bonnet | haché | chopped
  - 3 tbsp vegetable_oil
  - 0.5 tsp thyme
  - salt
steps:
  - fr: Mettez le riz à cuire 17 min à couvert, sur feu doux, dans le double de son volume d’eau.
    en: Put the rice on to cook for 17 min, covered, over low heat, in double its volume of water.
  - fr: Pendant ce temps, effeuillez l’ugu, lavez les feuilles, roulez-les serré et taillez-les en rubans.
    en: Meanwhile, pick and wash the fluted pumpkin leaves, roll them tightly and cut into ribbons.
  - fr: Pendant ce temps, faites sauter les oignons, les tomates, le piment et le thym 8 min dans l’huile ; les dés doivent garder leur forme.
    en: Meanwhile, sauté the onions, tomatoes, Scotch bonnet and thyme in the oil for 8 min; the dice should hold their shape.
  - fr: Salez, ajoutez les feuilles et retournez-les 3 min. Servez sur le riz tant qu’elles sont bien vertes.
    en: Season, add the leaves and turn them for 3 min. Serve on the rice while they are still vivid.
