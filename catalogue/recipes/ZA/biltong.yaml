title: {fr: Biltong, en: Biltong}
summary:
  fr: Bœuf séché au vinaigre et à la coriandre, mâché sur la route et devant le rugby, ici en lanières fines au four.
  en: Beef dried with vinegar and coriander, chewed on road trips and at the rugby, here as thin oven-dried sticks.
type: snack
servings: 8
minutes: 280
frequency: rare
keeps: 7
advance:
  hours: 12
  fr: Coupez le bœuf dans le sens des fibres en lanières de 5 mm d’épaisseur. Mêlez-les au vinaigre, au sel et au sucre roux et laissez au réfrigérateur.
  en: Cut the beef along the grain into strips 5 mm thick. Toss with the vinegar, salt and brown sugar and leave in the fridge.
art: {vessel: board, plating: pile, toppings: [roll dark_brown], finish: spice}
ingredients:
  - 800 g beef | gîte maigre | lean silverside
  - 80 ml vinegar
  - 2.5 tsp salt
  - 2 tsp brown_sugar
  - 3 tbsp ground_coriander | grossièrement moulue | coarsely ground
  - 2 tsp black_pepper
steps:
  - fr: Grillez la coriandre 1 min à sec et mêlez-la au poivre. Épongez la viande et roulez-la dans ces épices.
    en: Dry-toast the coriander for 1 min and mix with the black pepper. Blot the meat and roll it in these spices.
  - fr: Espacez les lanières sur des grilles et faites-les sécher 4 h au four préchauffé à 75 °C, porte entrouverte, jusqu’à ce qu’elles se fendillent quand on les plie.
    en: Space the strips on racks and dry them in a preheated oven at 75 °C for 4 h, with the door ajar, until they split a little when bent.
  - fr: Sortez-les, montez le four à 140 °C et remettez-les 10 min ; ne sautez pas cette étape, qui détruit les bactéries.
    en: Take them out, heat the oven to 140 °C and return them for 10 min; do not skip this step, which kills bacteria.
  - fr: Laissez refroidir et gardez au frais dans un sac en papier, une semaine au plus.
    en: Cool and keep in a paper bag in the fridge, for a week at most.
