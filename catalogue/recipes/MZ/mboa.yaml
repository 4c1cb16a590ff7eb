title: {fr: Mboa, en: Mboa}
aliases: [m’boa, folhas de abóbora com amendoim]
summary:
  fr: Feuilles de courge à l’arachide, au lait de coco et aux crevettes séchées, une sauce douce de la saison des pluies.
  en: Pumpkin leaves with peanut, coconut milk and dried shrimp, a mild rainy-season sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Mboa, en: Mboa}, alternatives: [mz-xima]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy green, toppings: [prawn pink]}
ingredients:
  - 500 g pumpkin_leaves
  - 80 g peanut_flour
  - 300 ml coconut_milk
  - 200 ml water
  - 40 g dried_shrimp
  - 2 tomato | concassées | chopped
  - 1 onion | haché | chopped
  - 280 g rice for_starch
  - salt
steps:
  - fr: Effilez les tiges des feuilles de courge, lavez-les et coupez-les finement.
    en: String the stems of the pumpkin leaves, wash and cut them finely.
  - fr: Faites-les tomber 6 min à couvert avec les crevettes séchées rincées, l’oignon, les tomates et l’eau.
    en: Wilt them under a lid for 6 min with the rinsed dried shrimp, onion, tomatoes and water.
  - fr: Ajoutez la poudre d’arachide délayée dans le lait de coco, salez et laissez frémir 25 min à découvert, en remuant.
    en: Add the ground peanuts mixed with the coconut milk, season and simmer uncovered for 25 min, stirring.
  - fr: Pendant ce temps, cuisez le riz 17 min à couvert dans deux fois son volume d’eau salée, puis servez-le sous les feuilles.
    en: Meanwhile, cook the rice under a lid for 17 min in twice its volume of salted water, then serve it under the leaves.
    for_starch: true
