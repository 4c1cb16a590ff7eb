title: {fr: Sauce claire aux champignons, en: Village mushroom sauce}
summary:
  fr: Aux premières pluies, les champignons remplacent la viande dans cette sauce de village servie avec du riz.
  en: With the first rains, mushrooms take the place of meat in this village sauce served with rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: regional
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce claire aux champignons, en: Village mushroom sauce}, alternatives: [ci-foutou-banane-nature, ci-foutou-igname-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: clear rust, toppings: [mushroom, okra, chilli]}
ingredients:
  - 600 g mushroom
  - 4 african_aubergine
  - 3 tomato
  - 1 onion
  - 6 okra
  - 1 scotch_bonnet optional
  - 2 tbsp palm_oil
  - 750 ml water
  - 320 g rice for_starch
  - salt
steps:
  - fr: Attendrissez aubergines, tomates, oignon et piment 15 min dans l’eau bouillante, puis mixez-les avec leur bouillon.
    en: Soften the aubergines, tomatoes, onion and Scotch bonnet in the boiling water for 15 min, then blend them with their broth.
  - fr: Effilochez les champignons et faites-les revenir 6 min à feu vif dans l’huile de palme.
    en: Pull the mushrooms into strips and fry them in the palm oil over high heat for 6 min.
  - fr: Couvrez-les du coulis, ajoutez les gombos entiers et du sel, et laissez frémir 18 min.
    en: Cover them with the blended vegetables, add the whole okra and salt, and simmer for 18 min.
  - fr: Pendant ce temps, cuisez le riz 15 min à l’eau salée, égouttez-le et creusez-y un puits pour les champignons.
    en: Meanwhile, boil the rice in salted water for 15 min, drain it and hollow out a well for the mushrooms.
    for_starch: true
