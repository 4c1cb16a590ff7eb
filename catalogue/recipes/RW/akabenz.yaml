title: {fr: Akabenzi, en: Akabenz}
aliases: [akabenzi]
summary:
  fr: Porc rissolé aux oignons et au citron, commandé au kilo entre amis à Huye et à Kigali.
  en: Pork fried with onions and lemon, ordered by the kilo among friends in Huye and Kigali.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
festive: true
frequency: sometimes
keeps: 2
goes_with: [ke-kachumbari]
art: {vessel: enamel, plating: pile, toppings: [meat brown, whole_plantain, onion, lime yellow]}
ingredients:
  - 800 g pork | échine en cubes | shoulder, cubed
  - 3 red_onion | émincés | sliced
  - 3 clove garlic | écrasé | crushed
  - 1 sprig rosemary
  - 1 green_chilli optional
  - 1 lemon
  - 1 tbsp vegetable_oil
  - 8 green_banana
  - salt
steps:
  - fr: Cuisez le porc 30 min à couvert avec l’ail, le romarin, du sel et un fond d’eau, jusqu’à évaporation.
    en: Cook the pork covered for 30 min with the garlic, rosemary, salt and a little water, until it has evaporated.
  - fr: Ajoutez l’huile et laissez les cubes frire 15 min, jusqu’à ce qu’ils soient croustillants.
    en: Add the oil and let the cubes fry for 15 min, until crisp.
  - fr: Pendant ce temps, pelez les bananes vertes et grillez-les 15 min en les tournant.
    en: Meanwhile, peel the green bananas and grill them for 15 min, turning.
  - fr: Faites sauter les oignons et le piment 5 min avec la viande, pressez le citron et servez sur un plateau avec les bananes.
    en: Toss the onions and chilli with the meat for 5 min, squeeze in the lemon and serve on a tray with the bananas.
