title: {fr: Plasas aux épinards, en: Spinach plasas}
aliases: [palasas]
summary:
  fr: Épinards, bœuf et graines de courge moulues à l’huile de palme, un héritage aku servi au déjeuner.
  en: Spinach, beef and ground egusi in palm oil, an Aku inheritance served at lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Plasas aux épinards, en: Spinach plasas}, alternatives: [gm-fufu]}
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy green orange, toppings: [meat, smoked_fish]}
ingredients:
  - 400 g beef | en petits morceaux | in small pieces
  - 2 onion
  - 0.5 scotch_bonnet optional
  - 4 tbsp palm_oil
  - 100 g smoked_fish | émietté, sans arêtes | flaked, bones removed
  - 50 g egusi | moulu | ground
  - 500 g spinach | ciselés | shredded
  - 400 g rice for_starch
  - salt
steps:
  - fr: Laissez le bœuf frémir 45 min dans juste assez d’eau salée pour le couvrir.
    en: Let the beef simmer for 45 min in just enough salted water to cover it.
  - fr: Mixez les oignons et le piment et ajoutez-les avec l’huile de palme et le poisson fumé ; faites bouillir 12 min.
    en: Blend the onions and Scotch bonnet and add them with the palm oil and smoked fish; boil for 12 min.
  - fr: Poudrez d’égousi, entassez les épinards dessus et cuisez 15 min, en ne remuant qu’une fois les feuilles tombées.
    en: Sprinkle on the egusi, pile the spinach on top and cook for 15 min, stirring only once the leaves have wilted.
  - fr: Pendant ce temps, cuisez le riz 12 min dans une grande casserole d’eau salée, égouttez et servez sous le plasas.
    en: Meanwhile, cook the rice in a big pan of salted water for 12 min, drain and serve under the plasas.
    for_starch: true
