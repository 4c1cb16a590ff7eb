title: {fr: Chakhchoukha de Biskra, en: Biskra chakhchoukha}
aliases: [chekhchoukha, shakhshoukha, شخشوخة بسكرية]
summary:
  fr: Feuilles de semoule déchirées, gorgées d’une sauce rouge piquante, le plat des noces aux portes du Sahara.
  en: Torn semolina sheets soaked in a hot red sauce, the wedding dish at the edge of the Sahara.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 130
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 2
goes_with: [ma-lben]
art: {vessel: clay, plating: crown, base: macaroni orange, toppings: [meat, chickpeas, chilli green, carrot]}
ingredients:
  - 550 g fine_semolina
  - 900 g lamb | en morceaux | in pieces
  - 2 onion | hachés | chopped
  - 4 clove garlic | pilées | crushed
  - 3 tbsp tomato_paste
  - 1 tbsp ras_el_hanout
  - 1 tbsp paprika
  - 3 carrot | fendues | split
  - 1 tin tinned_chickpeas | égouttés | drained
  - 3 green_chilli optional
  - 6 tbsp vegetable_oil
  - 1 tsp salt | pour la pâte | for the dough
  - 1.5 tsp salt | pour la sauce | for the sauce
steps:
  - fr: Pétrissez la semoule salée 15 min en lui incorporant peu à peu les deux tiers de son poids d’eau tiède, jusqu’à obtenir une pâte très souple. Formez de petites boules, huilez-les et couvrez.
    en: Knead the salted semolina for 15 min, gradually working in two thirds of its weight of warm water, until very supple. Shape small balls, oil them and cover.
  - fr: Saisissez l’agneau 10 min dans un tiers de l’huile avec les oignons, puis ajoutez ail, concentré de tomate, ras el-hanout, paprika et sel.
    en: Sear the lamb with the onions in a third of the oil for 10 min, then add the garlic, tomato purée, ras el hanout, paprika and salt.
  - fr: Couvrez très largement d’eau et laissez mijoter 1 h. Ajoutez carottes, pois chiches et piments entiers pour encore 30 min.
    en: Cover very generously with water and simmer for 1 h. Add the carrots, chickpeas and whole chillies for another 30 min.
  - fr: Pendant ce temps, étirez chaque boule avec le reste d’huile jusqu’à voir au travers et cuisez-la 1 min par face sur une plaque chaude. Empilez sous un linge.
    en: Meanwhile, stretch each ball with the remaining oil until you can see through it and cook for 1 min a side on a hot griddle. Stack under a cloth.
  - fr: Déchirez les feuilles en petits morceaux, noyez-les de sauce bouillante et laissez boire 5 min avant d’y poser viande et légumes.
    en: Tear the sheets into scraps, drench with boiling sauce and let them soak for 5 min before adding the meat and vegetables.
