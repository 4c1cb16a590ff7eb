title: {fr: Mataba, en: Mataba}
aliases: [madaba]
summary:
  fr: Feuilles de manioc pilées, longuement cuites au lait de coco avec du thon, le plat du dimanche comorien.
  en: Pounded cassava leaves cooked slowly in coconut milk with tuna, the Comorian Sunday dish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: everyday
keeps: 2
freezes: true
goes_with: [km-poutou]
starch: {side: tz-wali-mweupe, dish: {fr: Mataba, en: Mataba}, alternatives: [tz-wali-wa-nazi]}
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy green, toppings: [chilli]}
ingredients:
  - 500 g cassava_leaves | pilées | pounded
  - 1 tin coconut_milk
  - 200 g fresh_tuna
  - 1 onion
  - 3 clove garlic
  - 1 bird_chilli optional
  - 900 ml water
  - 320 g rice for_starch
  - salt
steps:
  - fr: Pilez l’oignon, l’ail et le piment. Faites-les bouillir avec les feuilles de manioc dans l’eau 45 min, à découvert, jusqu’à ce qu’elle soit presque évaporée.
    en: Pound the onion, garlic and chilli. Boil them with the cassava leaves in the water for 45 min, uncovered, until it has almost evaporated.
  - fr: Ajoutez le lait de coco, le thon et du sel. Laissez mijoter 40 min en émiettant le poisson, jusqu’à ce que les feuilles soient onctueuses.
    en: Add the coconut milk, tuna and salt. Simmer for 40 min, breaking up the fish, until the leaves are rich and smooth.
  - fr: Pendant ce temps, lavez le riz et cuisez-le 18 min à l’étouffée, sous une phalange d’eau salée.
    en: Meanwhile, wash the rice and cook it, tightly covered, for 18 min under a knuckle’s depth of salted water.
    for_starch: true
  - fr: Servez une grosse louche de mataba à côté de chaque portion de riz.
    en: Serve a big ladle of mataba beside each helping of rice.
    for_starch: true
