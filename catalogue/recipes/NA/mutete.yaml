title: {fr: Mutete au poisson, en: Mutete with fish}
summary:
  fr: Feuilles acidulées d’hibiscus et poisson séché, la sauce de tous les jours au bord du Kavango.
  en: Tart hibiscus leaves and dried fish, the everyday relish along the Kavango.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: regional
keeps: 2
freezes: true
starch: {side: na-oshifima, dish: {fr: Mutete au poisson, en: Mutete with fish}, alternatives: [za-stywe-pap]}
art: {vessel: enamel, plating: beside, base: ball grey, sauce: leafy khaki, toppings: [smoked_fish]}
ingredients:
  - 450 g sorrel_leaves | mutete | mutete
  - 140 g dried_fish
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 3 tbsp vegetable_oil
  - 340 g millet_flour for_starch
  - 1 l water for_starch
  - salt
steps:
  - fr: Faites bouillir le poisson séché 15 min pour l’attendrir, puis effeuillez-le en ôtant les arêtes.
    en: Boil the dried fish for 15 min to soften it, then flake it, removing the bones.
  - fr: Pendant ce temps, blanchissez l’oseille 8 min et jetez son eau, qui emporte le plus fort de l’acidité.
    en: Meanwhile, blanch the sorrel leaves for 8 min and discard their water, which takes the worst of the sourness with it.
  - fr: Faites revenir l’oignon et les tomates 6 min dans l’huile, ajoutez feuilles et poisson et laissez fondre 15 min. Goûtez avant de saler.
    en: Fry the onion and tomatoes in the oil for 6 min, add the leaves and fish and let them cook down together for 15 min. Taste before adding salt.
  - fr: Pendant ce temps, serrez la farine de mil dans l’eau bouillante, 14 min à la spatule.
    en: Meanwhile, stir the millet flour into the boiling water with a paddle for 14 min.
    for_starch: true
