title: {fr: Ragoût de chou, en: Ghanaian cabbage stew}
summary:
  fr: Chou et carottes encore croquants dans une sauce tomate au gingembre, ici sans le poisson qu’on y met souvent.
  en: Cabbage and carrots, still crunchy, in a gingery tomato stew, here without the fish that often goes in.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
starch: {side: ci-riz-blanc, dish: {fr: Ragoût de chou, en: Ghanaian cabbage stew}, alternatives: [gh-ampesi, ng-boiled-yam]}
art: {vessel: clay, plating: beside, base: rice, sauce: onion orange, toppings: [cabbage, carrot, green_beans]}
ingredients:
  - 600 g cabbage | émincé | shredded
  - 2 carrot | en allumettes | in matchsticks
  - 1 onion | émincé | sliced
  - 4 tomato | mixées | blended
  - 15 g ginger | râpé | grated
  - 2 clove garlic | râpées | grated
  - 1 tsp chilli_powder optional
  - 4 tbsp coconut_oil
  - 300 g rice for_starch
  - salt
steps:
  - fr: Saisissez l’oignon, le gingembre et l’ail dans l’huile de coco, puis cuisez-y les tomates et le piment 15 min.
    en: Sizzle the onion, ginger and garlic in the coconut oil, then cook the tomatoes and chilli powder in it for 15 min.
  - fr: Pendant ce temps, laissez le riz bouillir 15 min dans de l’eau salée et passez-le.
    en: Meanwhile, let the rice boil in salted water for 15 min and strain it.
    for_starch: true
  - fr: Ajoutez carottes et chou à la sauce et retournez-les 6 min à feu vif, sans couvrir, pour qu’ils ne rendent pas d’eau.
    en: Add the carrots and cabbage to the stew and turn over high heat for 6 min, uncovered, so that they do not go watery.
  - fr: Salez et servez sans attendre.
    en: Season and serve straight away.
