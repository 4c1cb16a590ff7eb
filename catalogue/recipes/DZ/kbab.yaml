title: {fr: Kbab algérois, en: Algiers kbab}
aliases: [kbab bel djedj, كباب]
summary:
  fr: Du poulet mijoté et des frites imbibées de son jus, sous une pluie d’oignon cru et de persil, pour les dîners en famille.
  en: Braised chicken with chips steeped in its juices under raw onion and parsley, for family dinners.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: sometimes
occasions: [iftar]
keeps: 1
art: {vessel: enamel, plating: crown, base: fries, toppings: [drumstick, onion, lime yellow], finish: herbs}
ingredients:
  - 900 g chicken | en morceaux | in pieces
  - 1 kg potato
  - 2 onion
  - 20 g butter
  - 0.5 tsp cinnamon
  - 0.5 tsp black_pepper
  - 500 ml water
  - 0.5 bunch parsley
  - 1 lemon
  - 700 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Râpez les trois quarts des oignons et faites-les revenir 10 min au beurre avec le poulet, la cannelle, le poivre et du sel.
    en: Grate three quarters of the onions and fry them in the butter for 10 min with the chicken, cinnamon, pepper and salt.
  - fr: "Versez l’eau et braisez 35 min à couvert : la chair doit quitter l’os."
    en: "Pour in the water and braise, covered, for 35 min: the meat should leave the bone."
  - fr: Pendant ce temps, coupez les pommes de terre en frites épaisses et cuisez-les 12 min par fournée dans l’huile à 170 °C. Égouttez bien.
    en: Meanwhile, cut the potatoes into thick chips and cook them in the oil at 170 °C for 12 min per batch. Drain well.
  - fr: Plongez les frites 3 min dans la sauce frémissante, sans remuer.
    en: Sink the chips into the simmering sauce for 3 min, without stirring.
  - fr: Hachez le reste d’oignon avec le persil, couvrez-en le plat et arrosez de citron.
    en: Chop the remaining onion with the parsley, scatter it over the dish and sprinkle with lemon.
