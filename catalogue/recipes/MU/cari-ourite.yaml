title: {fr: Cari ourite et papaye verte, en: Octopus and green papaya curry}
aliases: [kari ourit]
summary:
  fr: Poulpe attendri par la papaye verte dans un massala sans coco, la fierté de Rodrigues.
  en: Octopus made tender by green papaya in a masala without coconut, the pride of Rodrigues.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
festive: true
frequency: sometimes
keeps: 2
freezes: true
goes_with: [mu-achard-legumes]
starch: {side: mu-riz-blanc, dish: {fr: Cari ourite et papaye verte, en: Octopus and green papaya curry}, alternatives: [mu-farata-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky rust, toppings: [octopus, fruit_cubes yellow]}
ingredients:
  - 800 g octopus | nettoyé, en morceaux | cleaned, in pieces
  - 400 g green_papaya | pelée, en cubes | peeled and cubed
  - 1 onion | haché | chopped
  - 4 clove garlic | écrasées | crushed
  - 15 g ginger | écrasé | crushed
  - 2 tbsp curry_powder
  - 2 tomato | hachées | chopped
  - 2 tbsp vegetable_oil
  - 280 g rice for_starch
  - salt
steps:
  - fr: Laissez le poulpe cuire 20 min dans son propre jus, à couvert. Gardez ce jus rose.
    en: Let the octopus cook in its own juices for 20 min, covered. Keep the pink liquid.
  - fr: Faites roussir l’oignon, l’ail et le gingembre dans l’huile, ajoutez le curry et les tomates et remuez 6 min.
    en: Brown the onion, garlic and ginger in the oil, add the curry powder and tomatoes and stir for 6 min.
  - fr: Ajoutez le poulpe, le jus, la papaye verte et de l’eau à hauteur. Laissez mijoter 45 min, jusqu’à ce qu’un tentacule se coupe sans effort ; salez alors.
    en: Add the octopus, its liquid, the green papaya and water to cover. Simmer for 45 min, until a tentacle cuts easily; season then.
  - fr: Pendant ce temps, cuisez le riz 17 min par absorption dans deux volumes d’eau salée et servez-le avec le cari.
    en: Meanwhile, cook the rice by absorption in two volumes of salted water for 17 min and serve it with the curry.
    for_starch: true
