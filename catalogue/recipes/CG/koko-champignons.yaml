title: {fr: Koko aux champignons, en: Koko with mushrooms}
summary:
  fr: Deux cueillettes de la forêt du Mayombe, feuilles de koko et champignons, réunies dans un jus de noix de palme.
  en: Two harvests of the Mayombe forest, koko leaves and mushrooms, brought together in palm nut juice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
art: {vessel: calabash, plating: beside, base: tubers yellow, sauce: leafy dark_green red, toppings: [mushroom]}
ingredients:
  - 120 g eru_leaves | émincées | shredded
  - 450 g mushroom
  - 190 g palm_nut_pulp
  - 1 onion
  - 2 clove garlic
  - 500 ml water
  - 4 green_plantain
  - salt
steps:
  - fr: Faites bouillir la pulpe de noix de palme et l’eau 10 min avec l’oignon et l’ail pilés.
    en: Boil the palm nut pulp and water for 10 min with the pounded onion and garlic.
  - fr: Ajoutez les champignons en morceaux et les feuilles de koko, salez et laissez cuire 28 min à feu moyen.
    en: Add the mushrooms in pieces and the eru leaves, season and cook for 28 min over medium heat.
  - fr: Pendant ce temps, épluchez les plantains, fendez-les et faites-les bouillir 25 min.
    en: Meanwhile, peel and split the plantains and boil them for 25 min.
  - fr: Servez quand la sauce, bien réduite, enrobe les feuilles, avec les plantains égouttés.
    en: Serve once the sauce has reduced enough to coat the leaves, with the drained plantains.
