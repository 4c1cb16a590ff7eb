title: {fr: Ipekere, en: Ipekere}
aliases: [igbekere, Nigerian plantain chips]
summary:
  fr: Chips de plantain vert au piment, vendues entre les voitures dans les embouteillages de Lagos.
  en: Chilli-dusted green plantain crisps, sold between the cars in Lagos traffic.
type: snack
servings: 4
minutes: 35
frequency: sometimes
keeps: 7
same_as: ci-chips-de-banane
art: {vessel: basket, plating: pile, toppings: [chips yellow], finish: spice}
ingredients:
  - 3 green_plantain
  - 0.5 tsp chilli_powder optional
  - 0.5 tsp salt
  - 600 ml vegetable_oil for_frying
steps:
  - fr: Épluchez les plantains et tranchez-les à la mandoline en lamelles presque transparentes.
    en: Peel the plantains and shave them on a mandoline into almost see-through slices.
  - fr: Glissez-les une à une dans l’huile à 175 °C, pour qu’elles ne se soudent pas.
    en: Let them fall one by one into the oil at 175 °C, so they do not fuse.
  - fr: "Comptez 3 min par fournée : quand les bulles se calment, retirez-les et poudrez-les de sel et de piment sur du papier absorbant."
    en: "Allow 3 min per batch: when the bubbling dies down, lift them out and dust with the salt and chilli powder on kitchen paper."
