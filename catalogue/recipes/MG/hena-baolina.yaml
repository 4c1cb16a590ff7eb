title: {fr: Hena baolina, en: Hena baolina}
aliases: [boulettes malgaches]
summary:
  fr: Boulettes de zébu à l’oignon vert en sauce tomate, un déjeuner de semaine que les enfants réclament.
  en: Zebu meatballs with spring onion in tomato sauce, a weekday lunch that children ask for.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
freezes: true
goes_with: [mg-lasary-voatabia, mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Hena baolina, en: Hena baolina}, alternatives: [mg-vary-sosoa]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red, toppings: [meatball]}
ingredients:
  - 450 g minced_beef
  - 4 spring_onion
  - 2 clove garlic
  - 10 g ginger
  - 5 tomato
  - 1 tbsp vegetable_oil
  - 320 g rice for_starch
  - 1 tsp salt
steps:
  - fr: Pétrissez le bœuf haché avec les oignons verts ciselés, l’ail, le gingembre râpé et le sel, jusqu’à ce qu’il colle. Roulez de petites boules.
    en: Knead the minced beef with the snipped spring onions, garlic, grated ginger and salt until tacky. Roll into small balls.
  - fr: Faites-les dorer 7 min dans l’huile en secouant la cocotte.
    en: Brown them in the oil for 7 min, shaking the pan.
  - fr: Ajoutez les tomates râpées et un peu d’eau et laissez réduire 18 min, jusqu’à ce que les boulettes soient cuites à cœur.
    en: Add the grated tomatoes and a little water and reduce for 18 min, until the meatballs are cooked through.
  - fr: Pendant ce temps, préparez le riz, 18 min à l’étouffée dans une fois et demie son volume d’eau.
    en: Meanwhile, cook the rice for 18 min, tightly covered, in one and a half times its volume of water.
    for_starch: true
