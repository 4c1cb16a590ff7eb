title: {fr: Ipekere, en: Ipekere}
aliases: [igbekere, Nigerian plantain chips]
summary:
  fr: Chips de plantain vert au piment, vendues entre les voitures dans les embouteillages de Lagos.
  en: Chilli-dusted green plantain crisps, sold between the cars in Lagos traffic.
type: snack
servings: 4
minutes: 35
art: {vessel: basket, plating: pile, toppings: [chips yellow], finish: spice}
ingredients:
  - 3 green_plantain
  - 0.5 tsp chilli_powder
  - 0.5 tsp salt
  - 600 ml vegetable_oil for_frying
steps:
  - fr: Épluchez les plantains et tranchez-les à la mandoline en lamelles presque transparentes.
    en: Peel the plantains and shave them on a mandoline into almost see-through slices.
  - fr: Glissez-les une à une dans l’huile à 175 °C, pour qu’elles ne se soudent pas.
    en: Let them fall one by one into the oil at 175 °C, so they do not fuse.
  - fr: Retirez-les après 3 min, quand les bulles se calment, et poudrez-les de sel et de piment sur du papier absorbant.
    en: Lift them out after 3 min, when the bubbling dies down, and dust with the salt and chilli powder on kitchen paper.
