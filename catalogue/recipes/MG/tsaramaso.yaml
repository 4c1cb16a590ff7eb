title: {fr: Tsaramaso, en: Tsaramaso}
aliases: [haricots blancs à la malgache]
summary:
  fr: Haricots blancs fondants à la tomate, l’accompagnement du riz les jours sans viande.
  en: Soft white beans in tomato, what goes on the rice on meatless days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: everyday
keeps: 3
freezes: true
goes_with: [mg-lasary-voatabia, mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Tsaramaso, en: Tsaramaso}, alternatives: [mg-vary-mena]}
advance:
  hours: 8
  fr: La veille, mettez les haricots blancs dans un saladier d’eau.
  en: The day before, put the white beans in a bowl of water.
art: {vessel: clay, plating: beside, base: rice, sauce: beans orange, finish: herbs}
ingredients:
  - 220 g white_beans
  - 3 tomato
  - 1 onion
  - 2 clove garlic
  - 2 sprig thyme
  - 2 tbsp vegetable_oil
  - 280 g rice for_starch
  - salt
steps:
  - fr: Changez l’eau des haricots, faites-les bouillir franchement 10 min et laissez-les cuire 55 min avec le thym.
    en: Change the beans’ water, boil them hard for 10 min and let them cook with the thyme for 55 min.
  - fr: Faites roussir l’oignon 5 min dans l’huile, ajoutez l’ail et les tomates hachés, puis les haricots avec un peu de leur eau.
    en: Brown the onion in the oil for 5 min, add the chopped garlic and tomatoes, then the beans with some of their water.
  - fr: Salez et laissez mijoter 20 min, en écrasant quelques grains pour velouter le jus.
    en: Season and simmer for 20 min, crushing a few beans to make the liquid velvety.
  - fr: Pendant ce temps, cuisez le riz 18 min à feu doux sous un doigt d’eau et servez-le arrosé de haricots.
    en: Meanwhile, cook the rice over low heat for 18 min under a finger of water and serve it with the beans poured over.
    for_starch: true
