title: {fr: Arachides pilées à la tomate, en: Pounded peanuts with tomato}
aliases: [totom-boanjo, rougail pistache]
summary:
  fr: Arachides grillées et pilées, liées à la tomate, ce que l’on met sur le riz quand la viande est trop chère.
  en: Roasted, pounded peanuts bound with tomato, what goes on the rice when meat is too dear.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 3
goes_with: [mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Arachides pilées à la tomate, en: Pounded peanuts with tomato}, alternatives: [mg-vary-sosoa]}
art: {vessel: clay, plating: beside, base: rice, sauce: minced caramel, toppings: [peanut, tomato]}
ingredients:
  - 180 g raw_peanuts
  - 2 tsp vegetable_oil
  - 1 onion | haché | chopped
  - 3 tomato | hachées | chopped
  - 250 ml water
  - 380 g rice for_starch
  - salt
steps:
  - fr: Grillez les arachides 8 min à sec en les remuant, frottez-les pour ôter la peau et pilez-les en pâte grossière.
    en: Roast the peanuts in a dry pan for 8 min, stirring, rub off their skins and pound them to a coarse paste.
  - fr: Faites fondre l’oignon et les tomates 6 min dans l’huile.
    en: Soften the onion and tomatoes for 6 min in the oil.
  - fr: Ajoutez les arachides, l’eau et du sel, et tournez 10 min à feu doux, jusqu’à ce que la sauce tienne sur la cuillère.
    en: Add the peanuts, water and salt, and stir on low heat for 10 min, until the sauce sits on the spoon.
  - fr: Pendant ce temps, laissez cuire le riz 20 min sous son couvercle, à feu doux, avec un volume et demi d’eau.
    en: Meanwhile, let the rice cook gently beneath its lid for 20 min, with one and a half volumes of water.
    for_starch: true
