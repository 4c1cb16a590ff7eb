title: {fr: Chourba tchadienne, en: Chadian chourba soup}
aliases: [chorba]
summary:
  fr: Une soupe de mouton à l’os et de légumes, mangée avec du pain chaud chaque soir de ramadan.
  en: A soup of mutton on the bone and vegetables, eaten with warm bread on every evening of Ramadan.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: everyday
occasions: [iftar]
keeps: 3
freezes: true
goes_with: [td-fangassou, td-karkanji]
starch: {side: sn-pain, dish: {fr: Chourba tchadienne, en: Chadian chourba soup}, alternatives: [td-kissar]}
art: {vessel: bowl, plating: pool, sauce: clear orange, toppings: [meat, carrot, potato]}
ingredients:
  - 600 g lamb | avec os, en morceaux | on the bone, in pieces
  - 2 onion
  - 2 tomato
  - 2 carrot
  - 2 potato
  - 4 clove garlic
  - 1 cinnamon_stick
  - 0.5 tsp black_pepper
  - 1 tbsp peanut_oil
  - 1.6 l water
  - 1 lime
  - 1 baguette for_starch
  - salt
steps:
  - fr: Faites suer le mouton et les oignons hachés 8 min dans l’huile, sans les brunir.
    en: Sweat the lamb and chopped onions in the oil for 8 min without browning them.
  - fr: Ajoutez l’eau, les tomates râpées, la cannelle et du sel. Écumez, puis laissez frémir 50 min.
    en: Add the water, grated tomatoes, cinnamon and salt. Skim, then simmer for 50 min.
  - fr: "Ajoutez les carottes et les pommes de terre pelées, en dés, et l’ail pilé avec le poivre. Cuisez 25 min : la soupe reste claire et la viande quitte l’os."
    en: Add the peeled, diced carrots and potatoes and the garlic pounded with the black pepper. Cook for 25 min; the soup stays thin and the meat leaves the bone.
  - fr: Servez en bols, avec un trait de citron vert.
    en: Serve in bowls, with a squeeze of lime.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
