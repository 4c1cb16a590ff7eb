title: {fr: Brèdes aux pommes de terre, en: Greens with potatoes}
aliases: [anana sy ovy]
summary:
  fr: Cresson et pommes de terre sautés à la tomate, ce que l’on met sur le riz en fin de mois.
  en: Watercress and potatoes tossed with tomato, what goes on the rice at the end of the month.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
goes_with: [mg-ranovola, mg-lasary-voatabia]
starch: {side: mg-vary-fotsy, dish: {fr: Brèdes aux pommes de terre, en: Greens with potatoes}, alternatives: [mg-vary-mena, mg-vary-sosoa]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy green, toppings: [potato]}
ingredients:
  - 500 g watercress
  - 3 potato
  - 2 tomato
  - 1 onion
  - 2 clove garlic
  - 3 tbsp vegetable_oil
  - 290 g rice for_starch
  - salt
steps:
  - fr: Faites sauter les pommes de terre en petits dés 5 min dans l’huile, avec l’oignon émincé.
    en: Sauté the finely diced potatoes in the oil for 5 min with the sliced onion.
  - fr: Ajoutez les tomates et l’ail hachés et un fond d’eau, puis cuisez 10 min à couvert.
    en: Add the chopped tomatoes and garlic and a splash of water, then cook covered for 10 min.
  - fr: Pendant ce temps, cuisez le riz 15 min à couvert dans une fois et demie son volume d’eau.
    en: Meanwhile, cook the rice under a lid for 15 min in one and a half times its volume of water.
    for_starch: true
  - fr: Entassez le cresson coupé sur les pommes de terre, salez et laissez-le fondre 5 min.
    en: Heap the cut watercress on the potatoes, season and let it wilt for 5 min.
