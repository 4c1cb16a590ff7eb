title: {fr: Méchoui de Bangui, en: Bangui méchoui}
aliases: [michoui]
summary:
  fr: À Bangui, le méchoui est du bœuf en lamelles saisi sur une tôle avec des oignons, acheté le soir au coin de la rue.
  en: In Bangui, méchoui means strips of beef seared on a metal sheet with onions, bought on the corner in the evening.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 2
starch: {side: cd-chikwangue, dish: {fr: Méchoui de Bangui, en: Bangui méchoui}, alternatives: [cm-plantains-frits]}
art: {vessel: skillet, plating: beside, base: sticks, sauce: onion caramel, toppings: [meat], finish: spice}
ingredients:
  - 600 g beef_steak
  - 3 onion
  - 1 tsp chilli_powder optional
  - 0.5 tsp ground_ginger
  - 2 tbsp vegetable_oil
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Tranchez le bœuf finement, en travers des fibres, et mélangez-le à l’huile.
    en: Slice the beef thinly across the grain and toss it in the oil.
  - fr: Étalez-le en une seule couche sur une plaque brûlante et laissez-le griller 5 min, en deux fois s’il le faut.
    en: Spread it in one layer on a scorching griddle and let it brown for 5 min, in two batches if need be.
  - fr: Ajoutez les oignons en lamelles et retournez le tout 6 min.
    en: Add the sliced onions and turn everything for 6 min.
  - fr: Assaisonnez de sel, de piment et de gingembre moulu.
    en: Season with salt, the chilli and ground ginger.
  - fr: Mangez avec les bâtons de manioc.
    en: Eat with the cassava sticks.
    for_starch: true
