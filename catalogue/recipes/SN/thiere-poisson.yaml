title: {fr: Thiéré au poisson, en: Millet couscous with fish}
aliases: [cere jën, thiéré dieune]
summary:
  fr: Couscous de mil arrosé d’un bouillon de mulet à la tomate, le dîner des villages de pêcheurs.
  en: Millet couscous soaked in a tomato and mullet broth, the dinner of fishing villages.
type: main
meals: [dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
starch: {side: sn-thiere-nature, dish: {fr: Mulet en sauce tomate, en: Mullet in tomato broth}, alternatives: [sn-riz-blanc]}
art: {vessel: enamel, plating: beside, base: couscous tan, sauce: clear red, toppings: [fish_steak, pumpkin, cabbage]}
ingredients:
  - 700 g mullet | écaillé, vidé, en tronçons | scaled, gutted, in thick pieces
  - 1 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 2 clove garlic | haché | chopped
  - 3 tbsp tomato_paste
  - 1 l water | pour le bouillon | for the broth
  - 300 g pumpkin | en morceaux | in pieces
  - 200 g cabbage | en lanières | shredded
  - 1 scotch_bonnet optional
  - 300 g millet_couscous for_starch
  - 2 tsp baobab_leaf_powder for_starch
  - salt
steps:
  - fr: Faites revenir les oignons, l’ail et le concentré de tomate 5 min dans l’huile à feu moyen.
    en: Fry the onions, garlic and tomato purée in the oil over medium heat for 5 min.
  - fr: Ajoutez l’eau, le potiron, le chou, le piment entier et du sel et faites bouillir 18 min. Pochez-y ensuite le mulet 12 min à petit feu.
    en: Add the water, pumpkin, cabbage, whole Scotch bonnet and salt and boil for 18 min. Then poach the mullet in it on a low flame for 12 min.
  - fr: Pendant ce temps, versez sur le couscous de mil son volume d’eau bouillante et laissez reposer 10 min à couvert. Égrenez-le avec la poudre de feuilles de baobab.
    en: Meanwhile, pour its own volume of boiling water over the millet couscous and leave, covered, for 10 min. Fluff it with the baobab leaf powder.
    for_starch: true
  - fr: Désarêtez le poisson et servez-le avec les légumes et du bouillon à volonté.
    en: Bone the fish and serve it with the vegetables and as much broth as you like.
