title: {fr: Sauce d’ugu et riz, en: Ugu sauce with rice}
aliases: [vegetable sauce, ugwu sauce]
summary:
  fr: Feuilles de courge cannelée à peine tombées dans la tomate, un dîner de semaine, ici sans viande ni poisson.
  en: Fluted pumpkin leaves barely wilted in fresh tomato, a weekday supper, here without meat or fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
freezes: true
starch: {side: ng-white-rice, dish: {fr: Sauce d’ugu, en: Ugu sauce}, alternatives: [ng-boiled-yam, cm-plantains-bouillis]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy green, toppings: [tomato, onion]}
ingredients:
  - 320 g rice for_starch
  - 400 g fluted_pumpkin_leaves
  - 5 tomato | en dés | diced
  - 2 onion | émincés | sliced
  - 1 scotch_bonnet optional | haché | chopped
  - 3 tbsp vegetable_oil
  - 0.5 tsp thyme
  - salt
steps:
  - fr: Mettez le riz à cuire 17 min à couvert, sur feu doux, dans le double de son volume d’eau salée.
    en: Put the rice on to cook for 17 min, covered, over low heat, in double its volume of salted water.
    for_starch: true
  - fr: Effeuillez l’ugu, lavez les feuilles, roulez-les serré et taillez-les en rubans.
    en: Pick and wash the fluted pumpkin leaves, roll them tightly and cut into ribbons.
  - fr: Faites sauter les oignons, les tomates, le piment et le thym 8 min dans l’huile ; les dés doivent garder leur forme.
    en: Sauté the onions, tomatoes, Scotch bonnet and thyme in the oil for 8 min; the dice should hold their shape.
  - fr: Salez, ajoutez les feuilles et retournez-les 3 min. Servez tant qu’elles sont bien vertes.
    en: Season, add the leaves and turn them for 3 min. Serve while they are still vivid.
