title: {fr: Domedo, en: Domedo}
aliases: [spicy pork]
summary:
  fr: Porc aux épices, braisé puis rôti, que les buvettes d’Accra servent avec du kenkey.
  en: Spiced pork, braised then roasted, which Accra’s drinking spots serve with kenkey.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: sometimes
keeps: 3
freezes: true
goes_with: [gh-green-pepper-sauce]
starch: {side: gh-kenkey, dish: {fr: Domedo, en: Domedo}, alternatives: [gh-banku, ng-boiled-yam]}
art: {vessel: board, plating: beside, base: ball beige, toppings: [meat rust, onion purple, chilli green]}
ingredients:
  - 700 g pork | en gros cubes | in large cubes
  - 2 red_onion
  - 30 g ginger
  - 4 clove garlic
  - 1 scotch_bonnet optional
  - 3 cloves
  - 1 calabash_nutmeg
  - 1 tbsp tomato_paste
  - 200 ml water
  - 3 kenkey for_starch
  - salt
steps:
  - fr: Broyez la moitié des oignons rouges avec le gingembre, l’ail, le piment, les clous de girofle, le pèbè décortiqué, le concentré de tomate et l’eau.
    en: Grind half the red onions with the ginger, garlic, Scotch bonnet, cloves, shelled calabash nutmeg, tomato purée and water.
  - fr: Braisez le porc salé 35 min dans cette pâte, jusqu’à ce qu’elle colle à la viande.
    en: Braise the salted pork in this paste for 35 min, until it sticks to the meat.
  - fr: Étalez sur une plaque et rôtissez 22 min au four préchauffé à 220 °C, en retournant une fois.
    en: Spread on a tray and roast in a preheated oven at 220 °C for 22 min, turning once.
  - fr: Pendant ce temps, réchauffez le kenkey 15 min à la vapeur, pour le servir à côté.
    en: Meanwhile, reheat the kenkey over steam for 15 min, to serve alongside.
    for_starch: true
  - fr: Mêlez au reste d’oignon cru émincé.
    en: Toss with the remaining onion, sliced raw.
