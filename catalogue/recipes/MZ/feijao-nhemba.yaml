title: {fr: Feijão nhemba au coco, en: Feijão nhemba with coconut}
aliases: [caril de feijão nhemba]
summary:
  fr: Niébé mijoté au lait de coco et à la tomate, le caril sans viande des familles mozambicaines.
  en: Black-eyed beans simmered with coconut milk and tomato, the meatless caril of Mozambican families.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
art: {vessel: enamel, plating: beside, base: rice, sauce: beans beige, toppings: [tomato]}
ingredients:
  - 220 g black_eyed_peas
  - 200 ml coconut_milk
  - 2 tomato
  - 1 onion
  - 2 clove garlic
  - 260 g rice
  - salt
steps:
  - fr: Donnez au niébé 10 min de forte ébullition et 35 min de cuisson douce, puis videz presque toute l’eau.
    en: Give the black-eyed beans 10 min of hard boiling and 35 min of gentle cooking, then pour off nearly all the water.
  - fr: Râpez dessus les tomates, l’oignon et l’ail, salez et ajoutez le lait de coco.
    en: Grate in the tomatoes, onion and garlic, season and add the coconut milk.
  - fr: Laissez frémir 20 min, jusqu’à ce que la sauce rosisse et nappe les grains.
    en: Simmer for 20 min, until the sauce turns pinkish and coats the beans.
  - fr: Pendant ce temps, faites gonfler le riz 18 min dans de l’eau frémissante pour servir avec.
    en: Meanwhile, swell the rice in simmering water for 18 min to serve with it.
