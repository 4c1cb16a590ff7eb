title: {fr: Œufs à la tomate de Durban, en: Durban egg chutney}
summary:
  fr: Œufs cassés dans une fondue de tomates au piment vert, avec du pain, à n’importe quelle heure.
  en: Eggs cracked into tomatoes braised with green chilli, eaten with bread at any time of day.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
starch: {side: za-sliced-bread, dish: {fr: Œufs à la tomate de Durban, en: Durban egg chutney}, alternatives: [za-roti, ci-riz-blanc, za-stywe-pap]}
art: {vessel: skillet, plating: pool, sauce: chunky red, toppings: [poached_egg, chilli green], finish: herbs}
ingredients:
  - 6 egg
  - 6 tomato | râpées | grated
  - 1 onion
  - 2 green_chilli optional
  - 0.5 tsp turmeric
  - 0.5 tsp cumin
  - 4 tsp vegetable_oil
  - 4 sprig fresh_coriander optional
  - 8 slice sliced_bread for_starch
  - salt
steps:
  - fr: Faites suer l’oignon émincé et les piments fendus 4 min dans l’huile, avec le cumin et le curcuma.
    en: Sweat the sliced onion and slit chillies in the oil for 4 min, with the cumin and turmeric.
  - fr: Ajoutez les tomates, salez et laissez-les se concentrer 10 min.
    en: Add the tomatoes, season and let them concentrate for 10 min.
  - fr: Cassez-y les œufs, laissez cuire à couvert 4 min, puis rompez-les en gros morceaux dans la sauce.
    en: Crack in the eggs, cook, covered, for 4 min, then break them into large pieces in the sauce.
  - fr: Parsemez de coriandre fraîche.
    en: Scatter with the fresh coriander.
  - fr: Ramassez les œufs et leur sauce avec le pain de mie.
    en: Scoop up the eggs and their sauce with the bread.
    for_starch: true
