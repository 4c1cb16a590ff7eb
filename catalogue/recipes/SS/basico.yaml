title: {fr: Basico, en: Basico}
aliases: [basiko]
summary:
  fr: Sauce de sésame moulu, de feuilles de niébé et de poisson fumé, une spécialité des Kuku de Kajo-Keji.
  en: A sauce of ground sesame, cowpea leaves and smoked fish, a speciality of the Kuku of Kajo-Keji.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: regional
keeps: 2
freezes: true
starch: {side: ss-asida, dish: {fr: Basico, en: Basico}, alternatives: [sd-asida, rw-ibijumba]}
art: {vessel: clay, plating: beside, base: ball white, sauce: creamy khaki, toppings: [smoked_fish, leaves], finish: sesame}
ingredients:
  - 150 g sesame_seeds
  - 250 g smoked_fish | sans arêtes | boned
  - 250 g cowpea_leaves | en fines lanières | finely shredded
  - 1 pinch bicarbonate | à la place du sel de cendre | in place of ash lye
  - 1 onion | haché | chopped
  - 650 ml water
  - 300 g maize_flour for_starch
  - salt
steps:
  - fr: Chauffez le sésame 3 min à sec, sans le laisser brunir, et broyez-le finement.
    en: Warm the sesame in a dry pan for 3 min, without browning, and grind it finely.
  - fr: Faites bouillir les feuilles de niébé, le poisson fumé et l’oignon 12 min dans l’eau additionnée du bicarbonate.
    en: Boil the cowpea leaves, smoked fish and onion for 12 min in the water with the bicarbonate.
  - fr: Délayez-y les graines moulues, salez et laissez épaissir 20 min à feu doux.
    en: Stir in the ground seeds, season and thicken over low heat for 20 min.
  - fr: Pendant ce temps, tournez la farine de maïs 15 min dans deux fois son volume d’eau frémissante, en une boule ferme à tremper dans la sauce.
    en: Meanwhile, stir the maize flour in twice its volume of simmering water for 15 min, into a firm ball to dip in the sauce.
    for_starch: true
