title: {fr: Mboa, en: Mboa}
aliases: [m’boa, folhas de abóbora com coco]
summary:
  fr: Feuilles de courge au lait de coco et aux crevettes séchées, une sauce douce de la saison des pluies.
  en: Pumpkin leaves with coconut milk and dried shrimp, a gentle rainy-season sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
art: {vessel: enamel, plating: beside, base: rice, sauce: leafy green, toppings: [prawn pink, coconut]}
ingredients:
  - 500 g pumpkin_leaves
  - 300 ml coconut_milk
  - 40 g dried_shrimp
  - 2 tomato
  - 1 onion
  - 280 g rice
  - salt
steps:
  - fr: Effilez les tiges des feuilles de courge, lavez-les et coupez-les finement.
    en: String the stems of the pumpkin leaves, wash and cut them finely.
  - fr: Faites-les tomber 6 min à couvert avec les crevettes séchées rincées, l’oignon, les tomates et un peu d’eau.
    en: Wilt them under a lid for 6 min with the rinsed dried shrimp, onion, tomatoes and a little water.
  - fr: Ajoutez le lait de coco, salez et laissez réduire 17 min à découvert.
    en: Add the coconut milk, season and reduce uncovered for 17 min.
  - fr: Pendant ce temps, cuisez le riz 17 min dans le double d’eau, puis servez-le sous les feuilles.
    en: Meanwhile, cook the rice for 17 min in double the water, then serve it under the leaves.
