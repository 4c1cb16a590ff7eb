title: {fr: Chichinga, en: Chichinga}
aliases: [kyinkyinga, khebab]
summary:
  fr: Brochettes de chèvre et d’oignon roulées dans le tankora, grillées à chaque fête et chaque match.
  en: Goat and onion kebabs rolled in tankora spice, grilled at every party and football match.
type: snack
servings: 6
minutes: 75
frequency: sometimes
occasions: [eid_adha, ceremony]
keeps: 2
art: {vessel: board, plating: pile, toppings: [skewer rust, onion, pepper green], finish: spice}
ingredients:
  - 700 g goat | gigot désossé, en dés | leg, boned and diced
  - 4 tbsp suya_spice | tankora | tankora
  - 20 g ginger
  - 2 onion
  - 1 green_pepper
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Laissez la viande de chèvre mariner 30 min avec le gingembre râpé, l’huile et du sel.
    en: Marinate the goat for 30 min with the grated ginger, oil and salt.
  - fr: Enfilez-la entre des pétales d’oignon et de poivron et roulez les brochettes dans les deux tiers du tankora.
    en: Thread it between petals of onion and green pepper and roll the kebabs in two thirds of the suya spice.
  - fr: Grillez 12 min sur la braise ou sous le gril du four en les tournant, jusqu’à ce que la viande soit brune et cuite à cœur.
    en: Cook over coals or under the grill for 12 min, turning, until browned and cooked through.
  - fr: Poudrez du reste d’épices et remettez 1 min au feu pour les réveiller.
    en: Dust with the remaining spice and return to the fire for 1 min to wake it up.
