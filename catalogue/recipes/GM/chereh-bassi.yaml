title: {fr: Chereh sauce arachide, en: Chereh with groundnut sauce}
aliases: [chere bassi, futoo]
summary:
  fr: Le couscous de mil du soir, trempé d’une sauce d’arachide très liquide au poisson fumé.
  en: The evening’s millet couscous, soaked with a very thin groundnut sauce made with smoked fish.
type: main
meals: [dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
starch: {side: sn-thiere-nature, dish: {fr: Sauce arachide au poisson fumé, en: Groundnut and smoked fish sauce}, alternatives: [ci-riz-blanc, gn-fonio-nature]}
art: {vessel: calabash, plating: beside, base: couscous tan, sauce: smooth caramel, toppings: [smoked_fish]}
ingredients:
  - 90 g peanut_paste
  - 1.2 l water | pour la sauce | for the sauce
  - 1 onion | pilé | pounded
  - 1 tbsp tomato_paste
  - 160 g smoked_fish | bonga, sans arêtes | bonga, boned
  - 150 g cabbage | ciselé | finely shredded
  - 1 red_chilli optional
  - 320 g millet_couscous for_starch
  - 2 tsp baobab_leaf_powder for_starch
  - salt
steps:
  - fr: Faites bouillir l’eau avec l’oignon et le concentré de tomate, dissolvez-y la pâte d’arachide et laissez cuire 20 min à feu moyen.
    en: Boil the water with the onion and tomato purée, dissolve the peanut butter in it and cook over medium heat for 20 min.
  - fr: Ajoutez le poisson fumé, le chou, le piment entier et du sel. Poursuivez 18 min à feu doux, sans laisser la sauce épaissir.
    en: Add the smoked fish, cabbage, whole chilli and salt. Carry on for 18 min on low heat, without letting the sauce thicken.
  - fr: Pendant ce temps, mouillez le couscous de mil d’autant d’eau, réchauffez-le 12 min à la vapeur et mêlez-y la poudre de feuilles de baobab. Arrosez-le largement de sauce.
    en: Meanwhile, wet the millet couscous with an equal volume of water, steam it for 12 min and mix in the baobab leaf powder. Ladle plenty of sauce over it.
    for_starch: true
