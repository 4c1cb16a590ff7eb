title: {fr: Feuilles de manioc au poisson fumé, en: Gabonese cassava leaves with smoked fish}
summary:
  fr: La version salée des feuilles de manioc, à l’huile de palme, cuisinée dans toutes les provinces.
  en: The savoury version of cassava leaves, with palm oil, cooked in every province.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 2
freezes: true
starch: {side: cm-plantains-verts-bouillis, dish: {fr: Feuilles de manioc au poisson fumé, en: Gabonese cassava leaves with smoked fish}, alternatives: [cm-baton-de-manioc, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: tubers cream, sauce: leafy dark_green orange, toppings: [smoked_fish]}
ingredients:
  - 550 g cassava_leaves | pilées très fin | very finely pounded
  - 280 g smoked_fish | sans arêtes | boned
  - 2 onion
  - 3 clove garlic
  - 1 scotch_bonnet optional
  - 5 tbsp palm_oil
  - 1.2 l water
  - 5 green_plantain for_starch
  - salt
steps:
  - fr: Faites bouillir les feuilles de manioc 45 min dans l’eau, sans poser de couvercle, jusqu’à ce qu’elles perdent leur odeur verte.
    en: Boil the cassava leaves for 45 min in the water, leaving the lid off, until they lose their grassy smell.
  - fr: Pilez les oignons avec l’ail et ajoutez-les, ainsi que le poisson fumé en éclats, l’huile de palme, le piment entier et du sel.
    en: Pound the onions with the garlic and add them, along with the smoked fish in flakes, the palm oil, whole Scotch bonnet and salt.
  - fr: Laissez mijoter 35 min en remuant, jusqu’à ce qu’il ne reste presque plus de jus.
    en: Simmer for 35 min, stirring, until hardly any liquid remains.
  - fr: Pendant ce temps, épluchez les plantains et cuisez-les 30 min à l’eau pour accompagner les feuilles.
    en: Meanwhile, skin the plantains and boil them for 30 min to go with the leaves.
    for_starch: true
