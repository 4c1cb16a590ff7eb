title: {fr: Champignons en sauce pistache, en: Mushrooms in egusi sauce}
aliases: [sauce de champignons]
summary:
  fr: Sauce de graines de courge, dites « pistache », où les champignons remplacent la viande à la saison des pluies.
  en: An egusi sauce, known as “pistache”, in which mushrooms replace the meat in the rainy season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 3
freezes: true
starch: {side: cm-baton-de-manioc, dish: {fr: Champignons en sauce pistache, en: Mushrooms in egusi sauce}, alternatives: [cm-plantains-bouillis, cm-manioc-bouilli]}
art: {vessel: clay, plating: beside, base: sticks, sauce: creamy beige, toppings: [mushroom], finish: herbs}
ingredients:
  - 600 g mushroom | de culture, à la place des champignons de forêt | cultivated, in place of forest mushrooms
  - 80 g egusi | moulues | ground
  - 1 onion
  - 2 tomato
  - 4 sprig scent_leaf
  - 2 tbsp palm_oil
  - 300 ml water
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Déchirez les champignons en lanières et faites-leur rendre leur eau 6 min à feu vif dans l’huile de palme, avec l’oignon émincé.
    en: Tear the mushrooms into strips and cook off their water for 6 min over high heat in the palm oil, with the sliced onion.
  - fr: Mixez les tomates avec l’égousi et l’eau, et versez dans la marmite.
    en: Blend the tomatoes with the egusi and water, and pour into the pot.
  - fr: Salez, couvrez et laissez épaissir 15 min à feu moyen.
    en: Season, cover and leave to thicken for 15 min over medium heat.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec les champignons.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the mushrooms.
    for_starch: true
  - fr: Parfumez de basilic froissé.
    en: Flavour with the bruised scent leaf.
