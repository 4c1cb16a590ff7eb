title: {fr: Mderbel au potiron, en: Lamb with sweet pumpkin mderbel}
aliases: [lham mderbel, graa mderbla, لحم بالقرعة مدربلة]
summary:
  fr: Agneau au safran coiffé d’une purée de potiron caramélisée, une vieille recette citadine des repas d’automne.
  en: Saffron lamb topped with caramelised pumpkin purée, an old city recipe for autumn meals.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 120
frequency: rare
keeps: 3
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Mderbel au potiron, en: Lamb with sweet pumpkin mderbel}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: smooth orange, toppings: [meat, pumpkin], finish: sesame}
ingredients:
  - 750 g lamb
  - 1.2 kg pumpkin | pelé, en cubes | peeled and cubed
  - 2 onion | râpés | grated
  - 1 tsp ground_ginger
  - 1 pinch saffron
  - 1 tsp cinnamon
  - 3 tbsp honey
  - 3 tbsp vegetable_oil
  - 2 tsp sesame_seeds optional
  - 450 ml water
  - 320 g round_bread for_starch
  - salt
steps:
  - fr: Mettez l’agneau en cocotte avec les oignons, le gingembre, le safran, un tiers de l’huile, l’eau et du sel. Couvrez et laissez mijoter 1 h 30 à feu doux, jusqu’à ce qu’il soit tendre.
    en: Put the lamb in a pot with the onions, ginger, saffron, a third of the oil, the water and salt. Cover and simmer over low heat for 1 h 30, until tender.
  - fr: Pendant ce temps, cuisez le potiron 25 min à la vapeur, écrasez-le et faites-le sécher 20 min à la poêle dans le reste d’huile.
    en: Meanwhile, steam the pumpkin for 25 min, mash it and dry it out for 20 min in a frying pan with the remaining oil.
  - fr: Ajoutez le miel et la cannelle à la purée et tournez 10 min, jusqu’à obtenir une teinte cuivrée. Faites réduire la sauce de la viande en même temps.
    en: Add the honey and cinnamon to the purée and stir for 10 min until copper-coloured. Reduce the meat sauce at the same time.
  - fr: Déposez la purée en dômes sur l’agneau et semez le sésame.
    en: Spoon the purée in mounds over the lamb and scatter on the sesame.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
