title: {fr: Kari pwason, en: Seychelles fish curry}
aliases: [cari de poisson au coco]
summary:
  fr: Poisson ferme dans un cari de coco au tamarin et aux feuilles de cari, un déjeuner de semaine.
  en: Firm fish in a coconut curry with tamarind and curry leaves, a weekday lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
goes_with: [sc-satini-papay]
starch: {side: tz-wali-mweupe, dish: {fr: Kari pwason, en: Seychelles fish curry}, alternatives: [st-fruta-pao-cozida]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy gold, toppings: [fish_steak, leaves]}
ingredients:
  - 600 g kingfish | en gros cubes | in large cubes
  - 1 onion | émincé | sliced
  - 3 clove garlic | pilé | pounded
  - 15 g ginger | pilé | pounded
  - 1.5 tbsp curry_powder
  - 2 sprig curry_leaves
  - 15 g tamarind
  - 150 ml water | chaude | hot
  - 300 ml coconut_milk
  - 1 bird_chilli optional
  - 1 tbsp vegetable_oil
  - 300 g rice for_starch
  - salt
steps:
  - fr: Faites tremper le tamarin dans l’eau. Faites revenir l’oignon, l’ail et le gingembre 5 min dans l’huile, puis grillez-y le curry et les feuilles de curry 1 min.
    en: Steep the tamarind in the water. Fry the onion, garlic and ginger in the oil for 5 min, then toast the curry powder and curry leaves in it for 1 min.
  - fr: Ajoutez l’eau de tamarin filtrée, le lait de coco, le piment entier et du sel. Laissez épaissir 10 min.
    en: Add the strained tamarind water, the coconut milk, whole chilli and salt. Let it thicken for 10 min.
  - fr: Pendant ce temps, mettez le riz à cuire 17 min à couvert avec le double de son volume d’eau salée.
    en: Meanwhile, set the rice to cook, covered, for 17 min with double its volume of salted water.
    for_starch: true
  - fr: Faites glisser le thazard dans le cari et pochez-le 8 min, en remuant la marmite plutôt que les morceaux.
    en: Slide the kingfish into the curry and poach for 8 min, moving the pot rather than the pieces.
  - fr: Servez sur le riz.
    en: Serve on the rice.
    for_starch: true
