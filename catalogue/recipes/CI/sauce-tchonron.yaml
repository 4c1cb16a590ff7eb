title: {fr: Sauce tchonron, en: Tchonron leaf sauce}
aliases: [tchonron]
summary:
  fr: Sauce sénoufo aux feuilles de haricot et à la poudre d’arachide, cuite sans huile pendant l’hivernage.
  en: A Senufo sauce of bean leaves and ground peanuts, cooked without oil in the rainy season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy khaki, toppings: [aubergine cream, chilli]}
ingredients:
  - 400 g cowpea_leaves
  - 110 g peanut_flour
  - 3 african_aubergine
  - 1 onion
  - 2 tbsp soumbala
  - 1 scotch_bonnet
  - 700 ml water
  - 280 g rice
  - salt
steps:
  - fr: Hachez les feuilles de niébé, les aubergines et l’oignon. Faites-les bouillir 15 min dans l’eau.
    en: Chop the cowpea leaves, aubergines and onion. Boil them in the water for 15 min.
  - fr: Pilez le soumbala avec le piment et du sel, puis mêlez-le aux feuilles.
    en: Pound the locust beans with the scotch bonnet and salt, then stir into the leaves.
  - fr: Couvrez de poudre d’arachide et cuisez 25 min à feu doux, en ne remuant qu’à mi-cuisson, jusqu’à une sauce dense et grenue.
    en: Cover with the ground peanuts and cook on low for 25 min, stirring only from halfway, until dense and grainy.
  - fr: Pendant ce temps, plongez le riz 15 min dans une casserole d’eau bouillante, égouttez et coiffez de tchonron.
    en: Meanwhile, give the rice 15 min in a pan of boiling water, drain and top with the tchonron.
