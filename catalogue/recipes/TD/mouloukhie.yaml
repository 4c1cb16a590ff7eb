title: {fr: Sauce mouloukhié, en: Chadian mouloukhié}
aliases: [moulikhia]
summary:
  fr: De la corète hachée dans un bouillon de mouton à l’ail, servie sur le kissar ou avec la boule.
  en: Chopped jute leaves in a garlicky mutton broth, served on kissar or with the boule.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
keeps: 3
freezes: true
starch: {side: td-boule-de-riz, dish: {fr: Sauce mouloukhié, en: Chadian mouloukhié}, alternatives: [td-kissar, td-boule-de-mil, td-boule-de-mais]}
art: {vessel: calabash, plating: beside, base: ball white, sauce: leafy green, toppings: [meat]}
ingredients:
  - 550 g lamb | en morceaux | in pieces
  - 400 g jute_leaves
  - 2 onion | hachés | chopped
  - 1 tomato
  - 4 clove garlic
  - 1 tsp ground_coriander
  - 2 tbsp peanut_oil
  - 800 ml water | pour la sauce | for the sauce
  - 320 g rice_flour for_starch
  - 1 l water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Faites revenir le mouton et les oignons 10 min dans l’huile. Ajoutez la tomate écrasée, du sel et l’eau de la sauce, puis laissez frémir 45 min à couvert.
    en: Fry the lamb and onions in the oil for 10 min. Add the crushed tomato, salt and the water for the sauce, then simmer, covered, for 45 min.
  - fr: Pendant ce temps, délayez la farine de riz dans son eau froide et remuez-la 18 min sur le feu. Dressez-la en dôme.
    en: Meanwhile, mix the rice flour into its cold water and stir it on the heat for 18 min. Turn it out as a dome.
    for_starch: true
  - fr: Hachez la corète presque en purée, jetez-la sur la viande et cuisez 12 min à découvert.
    en: Chop the jute leaves almost to a pulp, throw them on to the meat and cook uncovered for 12 min.
  - fr: Pilez l’ail avec la coriandre, ajoutez-les et battez la sauce 2 min pour la rendre filante.
    en: Pound the garlic with the coriander, add them and beat the sauce for 2 min to make it stretchy.
