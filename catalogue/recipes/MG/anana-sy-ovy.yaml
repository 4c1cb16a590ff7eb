title: {fr: Brèdes aux pommes de terre, en: Greens with potatoes}
aliases: [anana sy ovy, anandrano sy ovy]
summary:
  fr: Cresson et pommes de terre sautés à la tomate, ce que l’on met sur le riz en fin de mois.
  en: Watercress and potatoes tossed with tomato, what goes on the rice at the end of the month.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: enamel, plating: beside, base: rice, sauce: leafy green, toppings: [potato]}
ingredients:
  - 500 g watercress
  - 3 potato
  - 2 tomato
  - 1 onion
  - 2 clove garlic
  - 3 tbsp vegetable_oil
  - 290 g rice
  - salt
steps:
  - fr: Faites sauter les pommes de terre en petits dés 5 min dans l’huile, avec l’oignon émincé.
    en: Sauté the finely diced potatoes in the oil for 5 min with the sliced onion.
  - fr: Ajoutez les tomates et l’ail hachés et un fond d’eau, puis couvrez 10 min.
    en: Add the chopped tomatoes and garlic and a splash of water, then cover for 10 min.
  - fr: Pendant ce temps, mettez le riz sur le feu avec une fois et demie son volume d’eau, pour 15 min.
    en: Meanwhile, put the rice on the heat with one and a half times its volume of water for 15 min.
  - fr: Entassez le cresson coupé sur les pommes de terre, salez, laissez-le fondre 5 min et servez avec le riz.
    en: Heap the cut watercress on the potatoes, season, let it melt for 5 min and serve with the rice.
