title: {fr: Liboke ya mbisi, en: Liboke ya mbisi}
aliases: [liboké de poisson, liboke ya ngolo]
summary:
  fr: Poisson-chat du fleuve cuit sur la braise dans un paquet de feuilles, comme au port de Kinkole.
  en: River catfish cooked on the embers in a leaf parcel, as at the fishing port of Kinkole.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
festive: true
frequency: sometimes
keeps: 1
starch: {side: cd-chikwangue, dish: {fr: Liboke ya mbisi, en: Liboke ya mbisi}, alternatives: [cd-fufu-mais-manioc, cm-plantains-bouillis]}
art: {vessel: leaf, plating: beside, base: sticks, sauce: clear orange, toppings: [fish_steak, tomato, chilli]}
ingredients:
  - 900 g catfish | en tronçons | in chunks
  - 3 tomato
  - 1 onion
  - 4 spring_onion
  - 3 clove garlic
  - 2 sprig celery
  - 1 scotch_bonnet optional
  - 1 lemon
  - 4 banana_leaf
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Lavez le poisson-chat avec le jus du citron, rincez-le et salez-le.
    en: Wash the catfish with the lemon juice, rinse and salt it.
  - fr: Pilez l’ail, le céleri, les oignons verts et le piment. Mélangez au poisson avec les tomates et l’oignon en dés.
    en: Pound the garlic, celery, spring onions and Scotch bonnet. Toss with the fish and the diced tomatoes and onion.
  - fr: Superposez plusieurs épaisseurs de feuille de bananier flétrie au feu, garnissez, ajoutez un trait d’eau et nouez en baluchons.
    en: Stack several layers of fire-wilted banana leaf, fill, add a dash of water and knot into bundles.
  - fr: Posez-les 35 min sur une grille au-dessus de braises douces, ou au four préchauffé à 200 °C. La feuille extérieure noircit et le jus bout à l’intérieur. La chair doit se détacher de l’arête.
    en: Set them for 35 min on a rack over gentle embers, or in a preheated oven at 200 °C. The outer leaf blackens and the juices boil inside. The flesh should come away from the bone.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec le liboke.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the liboke.
    for_starch: true
  - fr: Coupez le lien et mangez à même la feuille.
    en: Cut the tie and eat straight from the leaf.
