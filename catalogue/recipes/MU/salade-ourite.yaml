title: {fr: Salade d’ourite, en: Octopus salad}
aliases: [salad ourit]
summary:
  fr: Poulpe en fines rondelles à l’oignon et au limon, grignoté à l’apéritif.
  en: Thinly sliced octopus with onion and lime, picked at over drinks.
type: starter
servings: 4
minutes: 95
frequency: sometimes
keeps: 1
art: {vessel: plate, plating: pool, base: salad, toppings: [octopus, onion, tomato, lime]}
ingredients:
  - 600 g octopus | nettoyé | cleaned
  - 1 red_onion | émincé | sliced
  - 1 tomato | en dés | diced
  - 1 green_chilli optional | haché | chopped
  - 2 lime
  - 1.5 tbsp vegetable_oil
  - salt
steps:
  - fr: Faites frémir le poulpe 50 min dans de l’eau, puis laissez-le tiédir 20 min dedans.
    en: Simmer the octopus in water for 50 min, then let it cool in the pan for 20 min.
  - fr: Tranchez-le fin et mêlez-le à l’oignon rouge, à la tomate et au piment.
    en: Slice it thinly and toss with the red onion, tomato and chilli.
  - fr: Assaisonnez d’huile, de jus de citron vert et de sel, et réfrigérez 15 min.
    en: Dress with the oil, lime juice and salt, and refrigerate for 15 min.
