title: {fr: Bid ou maticha, en: Eggs and tomato}
aliases: [BM, bid w maticha, œufs à la tomate, بيض ومطيشة]
summary:
  fr: Des œufs brouillés dans la tomate au cumin, le fameux « BM » des étudiants, du matin au soir.
  en: Eggs scrambled into cumin tomatoes, the students’ famous “BM”, eaten morning or night.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 20
frequency: everyday
keeps: 0
goes_with: [ma-the-menthe]
starch: {side: ma-pain-rond, dish: {fr: Bid ou maticha, en: Eggs and tomato}, alternatives: [dz-baguette]}
art: {vessel: skillet, plating: pool, sauce: chunky red, toppings: [poached_egg], finish: spice}
ingredients:
  - 6 egg
  - 5 tomato | bien mûres | very ripe
  - 1 clove garlic | écrasé | crushed
  - 1 tsp cumin
  - 0.5 tsp paprika
  - 2 tbsp olive_oil
  - 320 g round_bread for_starch
  - salt
steps:
  - fr: Coupez les tomates en deux et râpez-les jusqu’à la peau.
    en: Halve the tomatoes and grate them down to the skin.
  - fr: Faites-les revenir 10 min dans l’huile avec l’ail, le paprika et du sel, jusqu’à ce qu’elles ne rendent plus d’eau.
    en: Fry them in the oil for 10 min with the garlic, paprika and salt, until no longer watery.
  - fr: Cassez-y les œufs, crevez les jaunes et remuez à peine pendant 3 min.
    en: Break in the eggs, burst the yolks and barely stir for 3 min.
  - fr: Poudrez de cumin et portez la poêle à table.
    en: Dust with the cumin and carry the pan to the table.
  - fr: Partagez le pain et piochez à même la poêle.
    en: Share out the bread and dig in straight from the pan.
    for_starch: true
