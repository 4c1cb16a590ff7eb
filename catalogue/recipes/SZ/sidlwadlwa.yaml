title: {fr: Sidlwadlwa, en: Sidlwadlwa}
summary:
  fr: Potée de bœuf, de chou et d’arachide sur du maïs concassé, pour les jours où la famille se réunit.
  en: A pot of beef, cabbage and peanuts over samp, for days when the family gathers.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 135
festive: true
frequency: sometimes
keeps: 3
freezes: true
starch: {side: za-samp, dish: {fr: Sidlwadlwa, en: Sidlwadlwa}, alternatives: [za-stywe-pap, ci-riz-blanc]}
art: {vessel: pot, plating: beside, base: beans white, sauce: chunky caramel, toppings: [meat, cabbage]}
ingredients:
  - 500 g beef | en cubes | cubed
  - 500 g cabbage | émincé | shredded
  - 80 g peanut_flour
  - 2 tomato
  - 1 onion
  - 1 tbsp vegetable_oil
  - 280 g samp for_starch
  - salt
steps:
  - fr: Brunissez le bœuf et l’oignon haché 8 min dans l’huile, mouillez à hauteur, salez et laissez mijoter 1 h.
    en: Brown the beef and chopped onion in the oil for 8 min, add water to cover, season and simmer for 1 h.
  - fr: Pendant ce temps, rincez le maïs concassé et cuisez-le 2 h dans cinq fois son volume d’eau, jusqu’à ce qu’il soit moelleux.
    en: Meanwhile, rinse the samp and cook it in five times its volume of water for 2 h, until soft.
    for_starch: true
  - fr: Ajoutez à la viande le chou, les tomates coupées et, par-dessus, la poudre d’arachide. Laissez cuire à couvert 15 min à feu doux.
    en: Add the cabbage and cut tomatoes to the meat, with the ground peanuts on top. Cook, covered, for 15 min over low heat.
  - fr: Remuez jusqu’à ce que la sauce soit liée.
    en: Stir until the sauce thickens.
