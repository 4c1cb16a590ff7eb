title: {fr: Poisson à l’étouffée en feuille, en: Fish baked in banana leaf}
aliases: [poisson en papillote]
summary:
  fr: Dorade enfermée avec ses légumes dans une feuille de bananier, à la manière des restaurants du bord de lagune.
  en: Sea bream sealed with its vegetables in a banana leaf, as lagoon-side restaurants cook it.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
keeps: 1
art: {vessel: leaf, plating: beside, base: couscous cream, sauce: onion orange, toppings: [fish, tomato, chilli green]}
ingredients:
  - 1.1 kg sea_bream | vidées et écaillées | gutted and scaled
  - 2 banana_leaf
  - 3 tomato
  - 2 onion
  - 2 green_chilli optional
  - 3 clove garlic
  - 15 g ginger
  - 1 lime
  - 1 tbsp vegetable_oil
  - 550 g attieke
  - salt
steps:
  - fr: Chauffez le four à 200 °C. Lavez les feuilles de bananier et passez-les sur une flamme pour les assouplir.
    en: Heat the oven to 200 °C. Wash the banana leaves and pass them over a flame to make them pliable.
  - fr: Incisez les dorades et enduisez-les d’ail et de gingembre râpés, de jus de citron vert, d’huile et de sel.
    en: Score the sea bream and coat with the grated garlic and ginger, lime juice, oil and salt.
  - fr: Couchez-les sur les feuilles entre deux lits d’oignons, de tomates et de piments émincés. Pliez et ficelez.
    en: Lay them on the leaves between two layers of sliced onions, tomatoes and chillies. Fold and tie.
  - fr: Enfournez 35 min dans un plat ; la chair doit être opaque jusqu’à l’arête.
    en: Bake in a dish for 35 min; the flesh should be opaque to the bone.
  - fr: Passez l’attiéké 5 min à la vapeur. Ouvrez les paquets et arrosez-le de leur jus.
    en: Steam the attiéké for 5 min. Open the parcels and pour their juices over it.
