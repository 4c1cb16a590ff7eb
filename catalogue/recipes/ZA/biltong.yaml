title: {fr: Biltong, en: Biltong}
summary:
  fr: Bœuf séché au vinaigre et à la coriandre, mâché sur la route et devant le rugby, ici en lanières fines au four.
  en: Beef dried with vinegar and coriander, chewed on road trips and at the rugby, here as thin oven-dried sticks.
type: snack
servings: 8
minutes: 260
advance:
  hours: 12
  fr: Coupez le bœuf dans le fil en lanières fines comme un crayon. Mêlez-les au vinaigre, au sel et au sucre roux et laissez au réfrigérateur.
  en: Cut the beef along the grain into pencil-thin strips. Toss with the vinegar, salt and brown sugar and leave in the fridge.
art: {vessel: board, plating: pile, toppings: [chips dark_brown], finish: spice}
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
  - fr: Espacez les lanières sur des grilles et passez-les 10 min au four à 140 °C, pour les assainir.
    en: Space the strips on racks and give them 10 min in the oven at 140 °C, to make them safe.
  - fr: Baissez à 75 °C, entrouvrez la porte et laissez sécher 3 h 50, jusqu’à ce qu’elles se fendillent quand on les plie.
    en: Lower to 75 °C, open the door a crack and dry for 3 h 50, until they split a little when bent.
  - fr: Laissez refroidir et gardez au frais dans un sac en papier, une semaine au plus.
    en: Cool and keep in a paper bag in the fridge, for a week at most.
