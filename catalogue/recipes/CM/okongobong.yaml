title: {fr: Okongobong à la pistache, en: Okongobong with egusi}
aliases: [okongobong, okonghobong]
summary:
  fr: Feuilles de courge cannelée, graines de courge et poisson fumé, un plat du Sud-Ouest servi avec l’igname.
  en: Fluted pumpkin leaves with egusi and smoked fish, a South-West dish served with yam.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: regional
keeps: 2
freezes: true
starch: {side: ci-igname-nature, dish: {fr: Okongobong à la pistache, en: Okongobong with egusi}, alternatives: [cm-plantains-bouillis, cm-couscous-de-mais-nature]}
art: {vessel: clay, plating: beside, base: tubers white, sauce: leafy green gold, toppings: [smoked_fish]}
ingredients:
  - 500 g fluted_pumpkin_leaves
  - 120 g egusi | moulues | ground
  - 3 tomato
  - 1 onion
  - 0.5 scotch_bonnet optional
  - 200 g smoked_fish
  - 2 tbsp ground_crayfish
  - 3 tbsp vegetable_oil
  - 250 ml water
  - 1 kg yam for_starch
  - salt
steps:
  - fr: Roulez les feuilles d’ugu en cigares et tranchez-les très fin.
    en: Roll the fluted pumpkin leaves into cigars and slice very thinly.
  - fr: Faites réduire l’oignon, les tomates et le piment hachés 7 min dans l’huile.
    en: Cook down the chopped onion, tomatoes and Scotch bonnet in the oil for 7 min.
  - fr: Ajoutez l’égousi délayé dans l’eau, le poisson fumé sans arêtes et la poudre de crevettes. Cuisez 15 min à feu doux, jusqu’à ce que l’égousi forme de petits grains.
    en: Add the egusi mixed with the water, the boned smoked fish and the ground crayfish. Cook for 15 min over low heat, until the egusi forms small curds.
  - fr: Pendant ce temps, épluchez l’igname et cuisez-la en demi-lunes 20 min à l’eau salée, pour la servir avec les feuilles.
    en: Meanwhile, peel the yam and cook it in half-moons for 20 min in salted water, to serve with the greens.
    for_starch: true
  - fr: Incorporez les feuilles à la sauce, salez et laissez-les s’attendrir 6 min.
    en: Fold the leaves into the sauce, season and let them soften for 6 min.
