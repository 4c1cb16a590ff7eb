title: {fr: Feijão nhemba au coco, en: Feijão nhemba with coconut}
aliases: [caril de feijão nhemba]
summary:
  fr: Niébé mijoté au lait de coco et à la tomate, le caril sans viande des familles mozambicaines.
  en: Black-eyed beans simmered with coconut milk and tomato, the meatless caril of Mozambican families.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 3
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Feijão nhemba au coco, en: Feijão nhemba with coconut}, alternatives: [mz-xima]}
art: {vessel: clay, plating: beside, base: rice, sauce: beans beige, toppings: [tomato]}
ingredients:
  - 220 g black_eyed_peas
  - 200 ml coconut_milk
  - 2 tomato
  - 1 onion
  - 2 clove garlic
  - 260 g rice for_starch
  - salt
steps:
  - fr: Couvrez largement le niébé d’eau, faites-le bouillir 10 min à feu vif et 35 min à feu doux, puis videz presque toute l’eau.
    en: Cover the black-eyed beans well with water, boil hard for 10 min and simmer for 35 min, then pour off nearly all the water.
  - fr: Râpez dessus les tomates, l’oignon et l’ail, salez et ajoutez le lait de coco.
    en: Grate in the tomatoes, onion and garlic, season and add the coconut milk.
  - fr: Laissez frémir 20 min, jusqu’à ce que la sauce rosisse et nappe les grains.
    en: Simmer for 20 min, until the sauce turns pinkish and coats the beans.
  - fr: Pendant ce temps, faites cuire le riz 18 min à couvert dans deux fois son volume d’eau salée. Servez-le avec le niébé.
    en: Meanwhile, cook the rice under a lid for 18 min in twice its volume of salted water. Serve it with the beans.
    for_starch: true
