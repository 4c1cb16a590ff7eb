title: {fr: Bouillon cresson et œufs frits, en: Watercress broth with fried eggs}
aliases: [bouyon kreson]
summary:
  fr: Un bouillon de brèdes minute versé sur du riz, avec un œuf frit, pour dîner léger.
  en: A last-minute broth of greens poured over rice, with a fried egg, for a light dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 0
goes_with: [mu-chatini-coco, mu-achard-legumes]
art: {vessel: clay, plating: beside, base: rice, sauce: clear light_green, toppings: [leaves, poached_egg]}
ingredients:
  - 2 bunch watercress
  - 300 g rice
  - 1 onion | émincé | sliced
  - 15 g ginger | en lamelles | sliced
  - 1 tomato | en quartiers | quartered
  - 2 tbsp vegetable_oil
  - 800 ml water
  - 4 egg
  - salt
steps:
  - fr: Plongez le riz 13 min dans une casserole d’eau bouillante, puis égouttez-le.
    en: Plunge the rice into a pan of boiling water for 13 min, then drain.
  - fr: Pendant ce temps, faites suer l’oignon, le gingembre et la tomate 3 min dans un peu d’huile, ajoutez l’eau et du sel et laissez bouillir 6 min.
    en: Meanwhile, sweat the onion, ginger and tomato in a little of the oil for 3 min, add the water and salt and boil for 6 min.
  - fr: Jetez-y le cresson 2 min, sans couvrir, pour qu’il reste vert.
    en: Drop in the watercress for 2 min, uncovered, so that it stays green.
  - fr: Faites frire les œufs 3 min dans le reste d’huile et posez-les sur le riz arrosé de bouillon.
    en: Fry the eggs in the remaining oil for 3 min and set them on the rice, doused in broth.
