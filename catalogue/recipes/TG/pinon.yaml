title: {fr: Pinon au porc, en: Pinon with pork}
aliases: [pinon rouge]
summary:
  fr: Gari tourné dans le jus tomaté du porc, le plat du week-end dans les buvettes du Sud.
  en: Gari stirred into the tomatoey juices of pork, the weekend dish of southern bars.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 1
art: {vessel: plate, plating: beside, base: ball orange, toppings: [meat caramel, onion, chilli green]}
ingredients:
  - 600 g pork | en morceaux | in chunks
  - 300 g gari
  - 3 tomato | écrasées | crushed
  - 2 onion
  - 3 clove garlic
  - 15 g ginger
  - 2 green_chilli optional
  - 1 l water
  - salt
steps:
  - fr: Faites cuire le porc 45 min dans l’eau salée, avec l’ail, le gingembre et la moitié des oignons broyés.
    en: Cook the pork in the salted water for 45 min, with the ground garlic, ginger and half the onions.
  - fr: Sortez-le et laissez-le rissoler 10 min dans sa propre graisse, à la poêle.
    en: Lift it out and let it brown in its own fat in a pan for 10 min.
  - fr: Pendant ce temps, faites bouillir les tomates dans le bouillon.
    en: Meanwhile, boil the tomatoes in the broth.
  - fr: Versez-y le gari et tournez 4 min, jusqu’à obtenir une pâte élastique. Servez avec le porc, les piments et le reste d’oignon, crus et émincés.
    en: Pour in the gari and stir for 4 min, to an elastic paste. Serve with the pork, and the chillies and remaining onion sliced raw.
