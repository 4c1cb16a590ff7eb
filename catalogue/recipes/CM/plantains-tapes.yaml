title: {fr: Plantains tapés, en: Smashed fried plantain}
aliases: [tapé-tapé]
summary:
  fr: Tronçons de plantain vert frits, aplatis d’un coup puis refrits, servis avec les grillades.
  en: Chunks of green plantain fried, slapped flat and fried again, served with grills.
type: side
servings: 4
minutes: 35
frequency: sometimes
keeps: 0
goes_with: [cm-sauce-piment]
art: {vessel: enamel, plating: pile, toppings: [patty yellow]}
ingredients:
  - 3 green_plantain
  - 600 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Coupez les plantains épluchés en tronçons de deux doigts d’épaisseur.
    en: Cut the peeled plantains into chunks two fingers thick.
  - fr: Cuisez-les 7 min par fournée dans l’huile à 155 °C, jusqu’à ce qu’ils soient tendres mais pâles.
    en: Cook them in the oil at 155 °C for 7 min per batch, until tender but pale.
  - fr: Tapez chaque morceau avec le fond d’un gobelet pour en faire une galette.
    en: Smack each piece with the bottom of a mug to make a disc.
  - fr: Remettez 3 min par fournée dans la friture à 185 °C, égouttez et salez.
    en: Return to the pan at 185 °C for 3 min per batch, drain and sprinkle with salt.
