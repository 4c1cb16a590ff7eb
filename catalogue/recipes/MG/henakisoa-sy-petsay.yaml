title: {fr: Porc aux brèdes petsaï, en: Pork with petsay greens}
aliases: [henakisoa sy petsay, henakisoa sy anana]
summary:
  fr: Un peu de porc rissolé dans sa graisse et beaucoup de chou chinois, un déjeuner de semaine à Antananarivo.
  en: A little pork browned in its own fat and a lot of Chinese greens, a weekday lunch in Antananarivo.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 3
goes_with: [mg-lasary-voatabia, mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Porc aux brèdes petsaï, en: Pork with petsay greens}, alternatives: [mg-vary-sosoa]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy green, toppings: [meat]}
ingredients:
  - 400 g pork | entrelardé, en dés | marbled, diced
  - 300 ml water
  - 1 onion | émincé | sliced
  - 2 clove garlic | écrasé | crushed
  - 10 g ginger | râpé | grated
  - 700 g pak_choi
  - 380 g rice for_starch
  - salt
steps:
  - fr: Cuisez le porc 35 min à couvert avec l’eau et du sel, puis découvrez et laissez-le dorer 8 min dans le gras qu’il a rendu.
    en: Cook the pork with the water and salt for 35 min under a lid, then uncover and let it brown for 8 min in the fat it has given up.
  - fr: Pendant ce temps, faites bouillir le riz dans une fois et demie son volume d’eau, puis laissez-le 15 min couvert sur feu minimal.
    en: Meanwhile, bring the rice to the boil in one and a half times its volume of water, then leave it covered on the lowest heat for 15 min.
    for_starch: true
  - fr: Ajoutez à la viande l’oignon, l’ail et le gingembre, et remuez 3 min.
    en: Add the onion, garlic and ginger to the meat, and stir for 3 min.
  - fr: Coupez le pak-choï en tronçons, mettez d’abord les côtes, puis le vert, et cuisez 8 min en tout, sans couvrir.
    en: Cut the pak choi into lengths, put in the stalks first, then the leaves, and cook for 8 min in all, uncovered.
