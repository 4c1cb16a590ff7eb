title: {fr: Sauce tchonron, en: Tchonron leaf sauce}
aliases: [tchonron]
summary:
  fr: Sauce sénoufo de feuilles pilées à la poudre d’arachide, ici dans sa version sans viande ni poisson.
  en: A Senufo sauce of pounded leaves and ground peanuts, here in its version without meat or fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: regional
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce tchonron, en: Tchonron leaf sauce}, alternatives: [ci-kabato-nature, ci-foutou-igname-nature]}
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy khaki, toppings: [aubergine cream, chilli]}
ingredients:
  - 400 g cowpea_leaves
  - 110 g peanut_flour
  - 3 african_aubergine
  - 1 onion
  - 2 tbsp soumbala
  - 1 scotch_bonnet optional
  - 700 ml water
  - 280 g rice for_starch
  - salt
steps:
  - fr: Faites bouillir les feuilles de niébé 15 min dans l’eau avec les aubergines et l’oignon hachés.
    en: Boil the cowpea leaves in the water for 15 min with the chopped aubergines and onion.
  - fr: Sortez feuilles et légumes à l’écumoire, pilez-les avec le soumbala, le piment et du sel, puis remettez-les dans le bouillon.
    en: Lift out the leaves and vegetables, pound them with the locust beans, Scotch bonnet and salt, then return them to the broth.
  - fr: Couvrez de poudre d’arachide et cuisez 25 min à feu doux, en ne remuant qu’à mi-cuisson, jusqu’à obtenir une sauce dense et grenue.
    en: Cover with the ground peanuts and cook on low for 25 min, stirring only from halfway, until dense and grainy.
  - fr: Pendant ce temps, plongez le riz 15 min dans une casserole d’eau bouillante salée, égouttez et coiffez de tchonron.
    en: Meanwhile, boil the rice in salted water for 15 min, drain and top with the tchonron.
    for_starch: true
