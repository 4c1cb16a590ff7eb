title: {fr: Mpiodi braisé, en: Grilled mpiodi}
aliases: [thomson braisé, mpiodi ya kotumba]
summary:
  fr: Le chinchard grillé des malewa et des coins de rue, avec oignon cru et chikwangue.
  en: The grilled horse mackerel of malewa eateries and street corners, with raw onion and chikwangue.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 1
goes_with: [cm-plantains-frits]
starch: {side: cd-chikwangue, dish: {fr: Mpiodi braisé, en: Grilled mpiodi}, alternatives: [cd-fufu-mais-manioc, cm-plantains-frits]}
art: {vessel: enamel, plating: crown, base: sticks cream, toppings: [fish, onion]}
ingredients:
  - 4 mackerel | vidés, à la place du chinchard | gutted, in place of horse mackerel
  - 4 clove garlic
  - 15 g ginger
  - 3 spring_onion
  - 1 pinch nutmeg
  - 2 tbsp vegetable_oil
  - 1 onion
  - 1 tbsp vinegar
  - 1 tsp chilli_powder optional
  - 4 cassava_stick for_starch | achetés cuits | bought cooked
  - salt
steps:
  - fr: Pilez l’ail, le gingembre et les oignons verts avec la muscade et du sel, puis ajoutez l’huile.
    en: Pound the garlic, ginger and spring onions with the nutmeg and salt, then add the oil.
  - fr: Entaillez les maquereaux, faites-y pénétrer ces épices et laissez-les 15 min au frais.
    en: Gash the mackerel, rub this seasoning well in and keep them cool for 15 min.
  - fr: Grillez-les 8 min par face sur des braises modérées, jusqu’à ce que la peau craque et que la chair soit opaque.
    en: Grill for 8 min a side over moderate embers, until the skin crackles and the flesh is opaque.
  - fr: Pendant ce temps, tiédissez les bâtons de manioc au bord de la grille, dans leurs feuilles.
    en: Meanwhile, warm the cassava sticks at the edge of the rack, in their leaves.
    for_starch: true
  - fr: Couvrez le poisson d’oignon émincé et de vinaigre, le piment sur le côté.
    en: Cover the fish with sliced onion and the vinegar, with the chilli powder to one side.
