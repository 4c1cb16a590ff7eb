title: {fr: Azifa, en: Azifa}
aliases: [azefa]
summary:
  fr: Salade froide de lentilles à la moutarde et au citron, qui ouvre les repas de carême.
  en: A cold lentil salad with mustard and lemon that opens Lenten meals.
type: starter
servings: 6
minutes: 75
frequency: sometimes
keeps: 2
art: {vessel: bowl, plating: pool, base: beans khaki, toppings: [onion purple, chilli green, lime yellow]}
ingredients:
  - 220 g lentils
  - 2 tsp mustard_seeds
  - 2 lemon
  - 2 tbsp vegetable_oil
  - 1 red_onion | haché fin | finely chopped
  - 2 green_chilli optional | hachés | chopped
  - salt
steps:
  - fr: Cuisez les lentilles 35 min à l’eau frémissante, égouttez-les et écrasez-les à demi.
    en: Simmer the lentils in water for 35 min, drain and half mash them.
  - fr: Pilez les graines de moutarde et battez-les avec le jus des citrons, l’huile et du sel.
    en: Pound the mustard seeds and beat them with the lemon juice, oil and salt.
  - fr: Mélangez aux lentilles avec l’oignon et les piments verts, puis mettez 30 min au frais.
    en: Mix into the lentils with the onion and green chillies, then chill for 30 min.
