title: {fr: Kopto, en: Kopto}
aliases: [copto, kwadon zogale, salade de moringa]
summary:
  fr: Salade de moringa bouilli au tourteau d’arachide, achetée au bord de la route et prisée pendant le ramadan.
  en: A salad of boiled moringa and peanut press cake, bought at the roadside and prized during Ramadan.
type: starter
servings: 4
minutes: 40
frequency: everyday
occasions: [iftar]
keeps: 0
art: {vessel: calabash, plating: pool, base: salad dark_green, toppings: [tomato, onion, peanut]}
ingredients:
  - 400 g moringa_leaves
  - 80 g kuli_kuli
  - 2 tomato
  - 1 red_onion
  - 0.5 tsp chilli_powder optional
  - 1 tbsp peanut_oil
  - salt
steps:
  - fr: Débarrassez le moringa de ses brindilles et cuisez-le 25 min à l’eau, jusqu’à ce qu’il s’écrase entre les doigts. Rafraîchissez-le et essorez-le.
    en: Rid the moringa leaves of their twigs and boil for 25 min, until they crush between the fingers. Cool and wring them out.
  - fr: Réduisez le kuli-kuli en poudre avec le piment et du sel.
    en: Crush the kuli-kuli to a powder with the chilli powder and salt.
  - fr: Défaites les feuilles, enrobez-les de cette poudre et ajoutez l’huile, les tomates et l’oignon coupés fin.
    en: Tease the leaves apart, coat them in this powder and add the oil and the finely cut tomatoes and onion.
