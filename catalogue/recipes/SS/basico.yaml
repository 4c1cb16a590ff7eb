title: {fr: Basico, en: Basico}
aliases: [basiko]
summary:
  fr: Sauce d’Équatoria au sésame et aux graines de courge, avec poisson fumé et feuilles, pour le repas principal.
  en: An Equatorian sauce of sesame and pumpkin seeds with smoked fish and greens, for the main meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
art: {vessel: clay, plating: beside, base: ball white, sauce: creamy khaki, toppings: [smoked_fish, leaves], finish: sesame}
ingredients:
  - 100 g sesame_seeds
  - 50 g pumpkin_seeds
  - 250 g smoked_fish | sans arêtes | boned
  - 250 g kale | en fines lanières | finely shredded
  - 1 onion | haché | chopped
  - 650 ml water
  - 300 g maize_flour
  - salt
steps:
  - fr: Chauffez sésame et graines de courge 3 min à sec, sans les brunir, et broyez-les finement.
    en: Warm the sesame and pumpkin seeds in a dry pan for 3 min, without browning, and grind finely.
  - fr: Faites bouillir poisson fumé et oignon 10 min dans l’eau, puis ajoutez le chou kale.
    en: Boil the smoked fish and onion in the water for 10 min, then add the kale.
  - fr: Délayez-y les graines moulues, salez et laissez épaissir 20 min à feu doux.
    en: Stir in the ground seeds, season and thicken over low heat for 20 min.
  - fr: Pendant ce temps, tournez la farine de maïs 15 min dans deux fois son volume d’eau frémissante, en une boule ferme à tremper dans la sauce.
    en: Meanwhile, turn the maize flour in twice its volume of simmering water for 15 min, into a firm ball to dip in the sauce.
