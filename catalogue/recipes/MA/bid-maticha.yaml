title: {fr: Bid ou maticha, en: Eggs and tomato}
aliases: [BM, bid w maticha, œufs à la tomate]
summary:
  fr: Des œufs brouillés dans la tomate au cumin, le fameux « BM » des étudiants, du matin au soir.
  en: Eggs scrambled into cumin tomatoes, the students’ famous “BM”, eaten morning or night.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 20
art: {vessel: skillet, plating: pool, sauce: chunky red, toppings: [poached_egg], finish: spice}
ingredients:
  - 6 egg
  - 5 tomato | bien mûres | very ripe
  - 1 clove garlic | écrasé | crushed
  - 1 tsp cumin
  - 0.5 tsp paprika
  - 2 tbsp olive_oil
  - 320 g round_bread
  - salt
steps:
  - fr: Coupez les tomates en deux et râpez-les jusqu’à la peau.
    en: Halve the tomatoes and grate them down to the skin.
  - fr: Faites-les revenir 10 min dans l’huile avec l’ail, le paprika et du sel, jusqu’à ce qu’elles ne rendent plus d’eau.
    en: Fry them in the oil for 10 min with the garlic, paprika and salt, until no longer watery.
  - fr: Cassez-y les œufs, crevez les jaunes et remuez à peine pendant 3 min.
    en: Break in the eggs, burst the yolks and barely stir for 3 min.
  - fr: Poudrez de cumin et attaquez à même la poêle avec le pain.
    en: Dust with the cumin and dig in straight from the pan with the bread.
