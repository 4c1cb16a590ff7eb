title: {fr: Nkumu, en: Nkumu}
aliases: [nkumu ofula, nkoumou]
summary:
  fr: Feuilles de gnetum coupées très fin, à peine cuites avec du poisson fumé et des crevettes, le plat du Haut-Ogooué.
  en: Very finely cut gnetum leaves briefly cooked with smoked fish and shrimp, the dish of Haut-Ogooué.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
starch: {side: cm-baton-de-manioc, dish: {fr: Nkumu, en: Nkumu}, alternatives: [cd-fufu-de-manioc, cm-plantains-verts-bouillis]}
art: {vessel: calabash, plating: beside, base: sticks, sauce: leafy green orange, toppings: [smoked_fish, prawn]}
ingredients:
  - 220 g eru_leaves | coupées très fin | cut hair-fine
  - 250 g smoked_fish | sans arêtes | boned
  - 30 g dried_shrimp
  - 1 scotch_bonnet optional
  - 1 pinch potash
  - 3 tbsp palm_oil
  - 450 ml water
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Levez la chair du poisson fumé et faites-la bouillir 8 min dans l’eau avec les crevettes séchées et le piment.
    en: Lift the flesh off the smoked fish and boil it for 8 min in the water with the dried shrimp and Scotch bonnet.
  - fr: Ajoutez la potasse et l’huile de palme et remuez jusqu’à ce que le bouillon jaunisse.
    en: Add the potash and palm oil and stir until the broth turns yellow.
  - fr: Plongez-y les feuilles de gnetum rincées, salez et cuisez 10 min. Elles doivent rester vertes.
    en: Plunge in the rinsed eru leaves, season and cook for 10 min. They should stay green.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec le nkumu.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the nkumu.
    for_starch: true
  - fr: Servez les feuilles avec leur fond de bouillon.
    en: Serve the leaves with what broth remains.
