title: {fr: Sidlwadlwa, en: Sidlwadlwa}
summary:
  fr: Potée de bœuf, de chou et d’arachide sur du maïs concassé, pour les jours où la famille se réunit.
  en: A pot of beef, cabbage and peanuts over samp, for days when the family gathers.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
festive: true
advance:
  hours: 8
  fr: Rincez le maïs concassé et laissez-le dans l’eau froide.
  en: Rinse the samp and leave it in cold water.
art: {vessel: pot, plating: beside, base: beans white, sauce: chunky caramel, toppings: [meat, cabbage]}
ingredients:
  - 500 g beef | en cubes | cubed
  - 500 g cabbage | émincé | shredded
  - 80 g peanut_flour
  - 2 tomato
  - 1 onion
  - 1 tbsp vegetable_oil
  - 280 g samp
  - salt
steps:
  - fr: Brunissez le bœuf et l’oignon haché 8 min dans l’huile, mouillez à hauteur, salez et laissez mijoter 1 h.
    en: Brown the beef and chopped onion in the oil for 8 min, add water to cover, season and simmer for 1 h.
  - fr: Pendant ce temps, cuisez le maïs concassé 1 h 30 dans quatre fois son volume d’eau, jusqu’à ce qu’il soit moelleux.
    en: Meanwhile, cook the samp in four times its volume of water for 1 h 30, until soft.
  - fr: Ajoutez à la viande le chou, les tomates coupées et, par-dessus, la poudre d’arachide. Laissez cuire à couvert 15 min à feu doux.
    en: Add the cabbage and cut tomatoes to the meat, with the ground peanuts on top. Cook, covered, for 15 min over low heat.
  - fr: Remuez jusqu’à ce que la sauce soit liée et servez sur le maïs.
    en: Stir until the sauce thickens and serve over the samp.
