title: {fr: Loco à l’huile rouge, en: Loco fried in red oil}
aliases: [loko guinéen]
summary:
  fr: Longues tranches de plantain frites à l’huile de palme, vendues en fin d’après-midi avec du piment sec.
  en: Long slices of plantain fried in palm oil, sold in the late afternoon with dry chilli.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 0
art: {vessel: leaf, plating: pile, toppings: [plantain orange, onion caramel], finish: spice}
ingredients:
  - 3 ripe_plantain
  - 300 ml palm_oil for_frying
  - 1 onion | en anneaux | in rings
  - 2 pinch chilli_powder optional
  - salt
steps:
  - fr: Pelez les plantains, coupez-les en deux, puis en tranches dans la longueur.
    en: Peel and halve the plantains, then slice them lengthways into strips.
  - fr: Chauffez l’huile de palme à feu moyen, sans la laisser fumer, et cuisez-les 3 min de chaque côté par fournée, jusqu’à ce que les bords caramélisent.
    en: Heat the palm oil over medium heat, short of smoking, and cook them for 3 min a side per batch, until the edges caramelise.
  - fr: Passez l’oignon 2 min dans le même bain, égouttez-le sur le loco et poudrez de sel et de piment.
    en: Fry the onion for 2 min in the same oil, drain it onto the loco and dust with salt and the chilli.
