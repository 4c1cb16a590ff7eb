title: {fr: Doigts de Fatma, en: Fatma’s fingers}
aliases: [swabaa Fatma, صوابع فاطمة]
summary:
  fr: Fins rouleaux frits au poulet et au fromage, qui remplacent la brik quand on reçoit.
  en: Slim fried rolls of chicken and cheese, which replace the brik when there are guests.
type: starter
servings: 6
minutes: 55
frequency: sometimes
occasions: [iftar, ceremony]
keeps: 0
art: {vessel: plate, plating: pile, toppings: [roll caramel, lime yellow]}
ingredients:
  - 9 brick_pastry
  - 250 g chicken_breast
  - 3 egg
  - 80 g hard_cheese | râpé | grated
  - 0.5 bunch parsley | haché | chopped
  - 0.5 tsp turmeric
  - 400 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Pochez le poulet 15 min dans de l’eau salée avec le curcuma, jusqu’à ce qu’il soit cuit à cœur. Faites durcir les deux tiers des œufs en même temps.
    en: Poach the chicken for 15 min in salted water with the turmeric, until cooked through. Hard-boil two thirds of the eggs at the same time.
  - fr: Hachez-les ensemble et liez avec le fromage, le persil et l’œuf cru restant.
    en: Chop them together and bind with the cheese, parsley and remaining raw egg.
  - fr: Roulez cette farce dans des demi-feuilles de brick, extrémités rentrées, en cylindres gros comme un doigt.
    en: Roll this filling in half sheets of brick pastry, ends tucked in, into finger-thick cylinders.
  - fr: Faites frire 4 min par fournée dans l’huile à 170 °C, en commençant côté fermeture. Égouttez bien.
    en: Fry in the oil at 170 °C for 4 min per batch, starting seam side down. Drain well.
