title: {fr: Arachides caramélisées, en: Groundnut sweet}
aliases: [caramels, arachides sucrées]
summary:
  fr: Arachides enrobées d’une croûte de sucre sableuse, vendues en petits sachets noués aux péages.
  en: Peanuts in a sandy sugar crust, sold in little knotted bags at toll gates.
type: snack
servings: 8
minutes: 40
frequency: sometimes
keeps: 7
art: {vessel: calabash, plating: pile, toppings: [peanut caramel], finish: sugar}
ingredients:
  - 350 g raw_peanuts | avec leur peau | skins on
  - 180 g sugar
  - 150 ml water
steps:
  - fr: Faites bouillir les arachides, le sucre et l’eau dans une sauteuse 12 min, jusqu’à obtenir un sirop épais.
    en: Boil the peanuts, sugar and water in a wide pan for 12 min, to a thick syrup.
  - fr: Baissez le feu et remuez sans arrêt 5 min. Le sirop cristallise d’un coup en sable blanc.
    en: Lower the heat and stir constantly for 5 min. The syrup suddenly turns to white sand.
  - fr: Continuez 6 min, pour que ce sable refonde en partie et brunisse sur les graines.
    en: Keep going for 6 min, so that the sand partly melts again and browns on the kernels.
  - fr: Étalez sur un plateau sans y mettre les doigts et laissez durcir 15 min.
    en: Spread on a tray without touching them and leave to harden for 15 min.
