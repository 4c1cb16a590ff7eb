title: {fr: Crevettes à la tomate et au gingembre, en: Prawns with tomato and ginger}
summary:
  fr: Crevettes sautées dans une sauce réduite de tomate et de gingembre, servies sur le riz dans les villes de la côte.
  en: Prawns tossed in a thick tomato and ginger sauce, served on rice in the coastal towns.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: regional
keeps: 1
goes_with: [mg-lasary-manga]
starch: {side: mg-vary-fotsy, dish: {fr: Crevettes à la tomate et au gingembre, en: Prawns with tomato and ginger}, alternatives: [tz-wali-wa-nazi]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky rust, toppings: [prawn, lime], finish: herbs}
ingredients:
  - 600 g prawns
  - 4 tomato
  - 20 g ginger
  - 4 clove garlic
  - 3 spring_onion
  - 1 lime | ou combava | or makrut lime
  - 2 tbsp vegetable_oil
  - 320 g rice for_starch
  - salt
steps:
  - fr: Décortiquez les crevettes. Faites frire l’ail et le gingembre pilés dans l’huile, ajoutez les tomates hachées et laissez réduire 8 min.
    en: Shell the prawns. Fry the pounded garlic and ginger in the oil, add the chopped tomatoes and reduce for 8 min.
  - fr: Pendant ce temps, cuisez le riz 17 min à couvert dans une fois et demie son volume d’eau.
    en: Meanwhile, cook the rice, covered, for 17 min in one and a half times its volume of water.
    for_starch: true
  - fr: Jetez les crevettes dans la sauce, salez et remuez 4 min à feu vif, jusqu’à ce qu’elles se recourbent.
    en: Throw the prawns into the sauce, season and stir over high heat for 4 min, until they curl.
  - fr: Râpez dessus un peu de zeste de citron vert et ajoutez les oignons verts.
    en: Grate a little lime zest over and add the spring onions.
