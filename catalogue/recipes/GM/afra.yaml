title: {fr: Afra de poulet, en: Chicken afra}
aliases: [afra]
summary:
  fr: Poulet grillé, débité au couperet puis sauté sur la tôle avec oignons et moutarde, le repas d’après minuit.
  en: Chicken grilled, chopped with a cleaver and then tossed on the hotplate with onions and mustard, the after-midnight meal.
type: main
meals: [dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 1
starch: {side: sn-pain, dish: {fr: Afra de poulet, en: Chicken afra}, alternatives: [ma-frites]}
art: {vessel: board, plating: beside, base: baguette beige, toppings: [meat caramel, onion caramel, lime], finish: spice}
ingredients:
  - 850 g chicken_thigh
  - 1 stock_cube
  - 1 tsp black_pepper
  - 1 tbsp vegetable_oil
  - 3 onion | en gros quartiers | in thick wedges
  - 2 tbsp mustard
  - 1 lime
  - 1.5 baguette for_starch | ou tapalapa | or tapalapa
steps:
  - fr: Grillez les cuisses de poulet 22 min sur feu vif, en les retournant, puis débitez-les en bouchées.
    en: Grill the chicken thighs over high heat for 22 min, turning, then chop them into mouthfuls.
  - fr: Jetez-les sur une plancha ou dans une grande poêle avec l’huile, les oignons, le cube émietté et le poivre. Faites sauter 7 min, jusqu’à ce que le jus soit clair.
    en: Throw them on a hotplate or into a large pan with the oil, onions, crumbled stock cube and pepper. Toss for 7 min, until the juices run clear.
  - fr: Enrobez de moutarde et de jus de citron vert. Servez sur du papier.
    en: Coat with the mustard and lime juice. Serve on paper.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
