title: {fr: Makongo au koko, en: Makongo with koko}
summary:
  fr: Les chenilles de la saison des pluies, sautées à l’oignon avec des feuilles de koko.
  en: The caterpillars of the rainy season, fried with onion and koko leaves.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: sometimes
keeps: 2
freezes: true
starch: {side: cd-chikwangue, dish: {fr: Makongo au koko, en: Makongo with koko}, alternatives: [cf-gozo, cm-plantains-bouillis]}
art: {vessel: enamel, plating: beside, base: sticks cream, sauce: leafy dark_green, toppings: [onion]}
ingredients:
  - 160 g dried_caterpillars
  - 100 g eru_leaves | koko émincé | shredded koko
  - 2 onion
  - 2 tomato
  - 2 clove garlic
  - 2 bird_chilli optional
  - 4 tbsp vegetable_oil
  - 250 ml water
  - 4 cassava_stick for_starch | achetés cuits | bought cooked
  - salt
steps:
  - fr: Laissez les chenilles gonfler 20 min dans un bol d’eau chaude. Rincez-les jusqu’à ce que l’eau soit propre, faites-les bouillir 20 min et égouttez.
    en: Let the caterpillars plump up for 20 min in a bowl of hot water. Rinse until the water is clean, boil them for 20 min and drain.
  - fr: Faites-les rissoler 8 min dans l’huile avec les oignons, puis ajoutez les tomates, l’ail et les piments écrasés.
    en: Sizzle them in the oil for 8 min with the onions, then add the crushed tomatoes, garlic and chillies.
  - fr: Mouillez avec l’eau mesurée, salez, couvrez de feuilles de koko et cuisez 12 min en retournant le tout.
    en: Add the measured water, season, heap on the eru leaves and cook for 12 min, turning everything over.
  - fr: Pendant ce temps, chauffez les bâtons de manioc 10 min à la vapeur et coupez-les autour du plat.
    en: Meanwhile, heat the cassava sticks in a steamer for 10 min and cut them up around the dish.
    for_starch: true
