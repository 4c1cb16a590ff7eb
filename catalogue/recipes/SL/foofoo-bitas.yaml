title: {fr: Foofoo et bitas, en: Foofoo and bitas}
aliases: [bitterleaf plasas]
summary:
  fr: Pâte de manioc fermenté et sauce de feuilles amères à l’égousi, le déjeuner krio du samedi.
  en: Fermented cassava dough with a bitterleaf and egusi sauce, the Krio Saturday lunch.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 120
festive: true
frequency: sometimes
keeps: 3
freezes: true
starch: {side: sl-foofoo, dish: {fr: Bitas, en: Bitas}, alternatives: [ci-riz-blanc, ng-eba]}
art: {vessel: clay, plating: beside, base: ball white, sauce: leafy khaki orange, toppings: [meat, smoked_fish]}
ingredients:
  - 180 g bitterleaf | lavées | washed
  - 300 g beef | en cubes | cubed
  - 200 g tripe | en carrés | in squares
  - 90 g egusi | moulues | ground
  - 2 tsp ogiri
  - 1 onion | pilé | pounded
  - 1 scotch_bonnet optional | pilé | pounded
  - 4 tbsp palm_oil
  - 650 g cassava_dough for_starch
  - 1.2 l water | pour la sauce | for the soup
  - 600 ml water for_starch | pour le foofoo | for the foofoo
  - salt
steps:
  - fr: Cuisez le bœuf et les tripes 1 h 15 dans l’eau, avec l’ogiri, l’oignon, le piment et du sel.
    en: Cook the beef and tripe for 1 h 15 in the water, with the ogiri, onion, Scotch bonnet and salt.
  - fr: Pendant ce temps, blanchissez les feuilles de ndolé 10 min et rincez-les ; elles doivent garder une amertume légère.
    en: Meanwhile, blanch the bitterleaf for 10 min and rinse; it should keep a slight bitterness.
  - fr: Ajoutez aux viandes l’huile de palme, l’égousi et les feuilles et laissez épaissir 30 min.
    en: Add the palm oil, egusi and leaves to the meats and let it thicken for 30 min.
  - fr: Pendant ce temps, passez la pâte de manioc avec son eau et battez-la 20 min sur le feu, jusqu’à ce qu’elle soit vitreuse. Servez-la en boules.
    en: Meanwhile, strain the cassava dough with its water and beat it over the heat for 20 min, until glassy. Serve it in balls.
    for_starch: true
