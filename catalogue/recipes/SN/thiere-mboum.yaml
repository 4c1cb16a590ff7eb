title: {fr: Thiéré mboum, en: Thiere mboum}
aliases: [cere mbuum, mboum nébédaye, couscous au moringa]
summary:
  fr: Couscous de mil sous une sauce de moringa et d’arachide pilée, le dîner des villages du Sine et du Saloum.
  en: Millet couscous under a sauce of moringa and pounded peanuts, the village dinner of Sine and Saloum.
type: main
meals: [dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 2
freezes: true
starch: {side: sn-thiere-nature, dish: {fr: Sauce mboum, en: Mboum sauce}, alternatives: [sn-riz-blanc, gn-fonio-nature]}
art: {vessel: enamel, plating: beside, base: couscous tan, sauce: leafy green, toppings: [smoked_fish]}
ingredients:
  - 250 g moringa_leaves | effeuillées | stripped from the stalks
  - 120 g peanut_flour
  - 100 g kethiakh
  - 1 onion | haché | chopped
  - 2 tomato | écrasées | crushed
  - 0.5 tsp chilli_powder optional
  - 900 ml water | pour la sauce | for the sauce
  - 320 g millet_couscous for_starch
  - salt
steps:
  - fr: Faites bouillir les feuilles de moringa 10 min et égouttez-les pour ôter leur amertume. Rincez le kéthiakh et retirez sa peau et ses arêtes.
    en: Boil the moringa leaves for 10 min and drain them to take away the bitterness. Rinse the kethiakh and remove its skin and bones.
  - fr: Faites bouillir l’eau 10 min avec l’oignon, les tomates, le piment et le poisson émietté.
    en: Boil the water for 10 min with the onion, tomatoes, chilli and flaked fish.
  - fr: Versez la poudre d’arachide en pluie, ajoutez les feuilles et laissez frémir 30 min, jusqu’à obtenir une sauce crémeuse encore coulante. Salez à la fin.
    en: Sprinkle in the ground peanuts, add the leaves and simmer for 30 min, until creamy but still pourable. Season at the end.
  - fr: Pendant ce temps, humectez le couscous de mil de son volume d’eau tiède, puis réchauffez-le 15 min à la vapeur. Noyez-le de mboum.
    en: Meanwhile, dampen the millet couscous with its own volume of warm water, then steam it for 15 min. Drench it with the mboum.
    for_starch: true
