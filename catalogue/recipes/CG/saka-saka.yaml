title: {fr: Saka-saka, en: Saka-saka}
aliases: [saka saka, ntoba]
summary:
  fr: Feuilles de manioc longuement cuites avec du poisson et de la pâte d’arachide, le plat national du Congo.
  en: Cassava leaves long-cooked with fish and peanut butter, the national dish of Congo.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 130
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Saka-saka, en: Saka-saka}, alternatives: [cd-chikwangue, cd-fufu-de-manioc, cm-plantains-bouillis]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy khaki orange, toppings: [smoked_fish]}
ingredients:
  - 800 g cassava_leaves | pilées | pounded
  - 1 mackerel | vidé | gutted
  - 200 g smoked_fish
  - 120 g peanut_paste
  - 4 african_aubergine
  - 2 onion
  - 4 clove garlic
  - 5 tbsp palm_oil
  - 1.6 l water
  - 420 g rice for_starch
  - salt
steps:
  - fr: Dans un grand faitout ouvert, faites bouillir l’eau et les feuilles de manioc pendant 40 min.
    en: In a large open pot, boil the water and cassava leaves for 40 min.
  - fr: Ajoutez les aubergines, les oignons et l’ail mixés, puis posez le maquereau dessus. Après 15 min, retirez-le, ôtez ses arêtes et remettez sa chair.
    en: Add the blended aubergines, onions and garlic, then lay the mackerel on top. After 15 min, lift it out, bone it and return the flesh.
  - fr: Ajoutez le poisson fumé émietté, l’huile de palme et du sel, et cuisez 30 min.
    en: Add the flaked smoked fish, palm oil and salt, and cook for 30 min.
  - fr: Déposez la pâte d’arachide au centre, laissez-la fondre et mélangez. Comptez encore 25 min à feu doux en grattant le fond.
    en: Drop the peanut butter in the middle, let it melt and stir. Allow another 25 min over low heat, scraping the base.
  - fr: Pendant ce temps, faites cuire le riz 18 min à couvert dans deux fois son volume d’eau salée, et servez-le nature à côté des feuilles.
    en: Meanwhile, cook the rice, covered, for 18 min in twice its volume of salted water, and serve it plain beside the leaves.
    for_starch: true
