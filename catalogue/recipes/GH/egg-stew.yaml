title: {fr: Egg stew et riz, en: Egg stew with rice}
summary:
  fr: Œufs pris en gros morceaux dans une sauce tomate au curry, le premier plat que l’on apprend à cuisiner.
  en: Eggs set in big curds in a curried tomato stew, the first dish that anyone learns to cook.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
starch: {side: ci-riz-blanc, dish: {fr: Egg stew, en: Egg stew}, alternatives: [ng-boiled-yam, gh-ampesi, gh-kenkey]}
art: {vessel: clay, plating: beside, base: rice, sauce: minced orange red, toppings: [pepper green, onion]}
ingredients:
  - 6 egg
  - 5 tomato
  - 1 onion | émincé | sliced
  - 10 g ginger
  - 1 scotch_bonnet optional
  - 1 tsp curry_powder
  - 1 green_pepper | en dés | diced
  - 3 tbsp vegetable_oil
  - 280 g rice for_starch
  - salt
steps:
  - fr: Faites fondre l’oignon 3 min dans l’huile avec le curry. Ajoutez les tomates, le gingembre et le piment mixés, salez et laissez réduire 14 min.
    en: Soften the onion in the oil with the curry powder for 3 min. Add the blended tomatoes, ginger and Scotch bonnet, season and reduce for 14 min.
  - fr: Pendant ce temps, cuisez le riz 14 min à l’eau frémissante salée, égouttez-le et tenez-le couvert.
    en: Meanwhile, simmer the rice in salted water for 14 min, drain and keep it covered.
    for_starch: true
  - fr: Versez les œufs à peine battus sur la sauce et n’y touchez pas pendant 3 min.
    en: Pour the barely beaten eggs over the stew and leave untouched for 3 min.
  - fr: Retournez-les en gros morceaux avec le poivron et cuisez 2 min de plus.
    en: Turn them over in large pieces with the green pepper and cook for 2 min more.
