title: {fr: Halim, en: Halim}
aliases: [haleem mauricien]
summary:
  fr: Soupe épaisse de blé, de lentilles et de mouton, vendue au bol à la tombée du jour.
  en: A thick soup of wheat, lentils and lamb, sold by the bowl at dusk.
type: soup
meals: [lunch, dinner]
servings: 6
minutes: 140
frequency: sometimes
occasions: [iftar]
keeps: 3
freezes: true
starch: {side: sn-pain, dish: {fr: Halim, en: Halim}, alternatives: [mu-pain-maison]}
art: {vessel: bowl, plating: pool, sauce: smooth caramel, toppings: [meat, lime], finish: herbs}
ingredients:
  - 500 g lamb | en petits morceaux | in small pieces
  - 120 g split_peas
  - 120 g lentils
  - 100 g bulgur
  - 2 onion | émincés | sliced
  - 4 clove garlic | écrasées | crushed
  - 20 g ginger | écrasé | crushed
  - 1.5 tbsp garam_masala
  - 1 tsp turmeric
  - 1 tbsp vegetable_oil
  - 2.4 l water
  - 2 lime
  - 1 baguette for_starch
  - salt
steps:
  - fr: Colorez l’agneau et les oignons 10 min dans l’huile, puis ajoutez l’ail, le gingembre, le garam masala et le curcuma.
    en: Brown the lamb and onions in the oil for 10 min, then add the garlic, ginger, garam masala and turmeric.
  - fr: Versez l’eau, les pois cassés et les lentilles ; laissez cuire 1 h 15 à demi couvert.
    en: Add the water, split peas and lentils; cook half covered for 1 h 15.
  - fr: Ajoutez le boulgour et du sel et remuez régulièrement 35 min, jusqu’à ce qu’on ne distingue plus les grains.
    en: Add the bulgur and salt and stir regularly for 35 min, until the grains can no longer be told apart.
  - fr: Servez avec un trait de citron vert.
    en: Serve with a dash of lime.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
