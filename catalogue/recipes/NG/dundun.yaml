title: {fr: Dundun et sauce piment, en: Dundun with pepper sauce}
aliases: [dundu, ata dindin]
summary:
  fr: Tranches d’igname frites, pâles et farineuses, que les marchandes yorubas vendent au crépuscule.
  en: Slices of fried yam, pale and floury, that Yoruba street cooks sell at dusk.
type: side
servings: 4
minutes: 55
frequency: sometimes
keeps: 0
art: {vessel: clay, plating: beside, base: fries cream, sauce: minced red}
ingredients:
  - 800 g yam
  - 2 red_pepper
  - 1 scotch_bonnet
  - 1 onion
  - 2 tbsp palm_oil
  - 700 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Coupez l’igname épluchée en demi-lunes et laissez-les 15 min dans de l’eau salée.
    en: Cut the peeled yam into half-moons and leave them in salted water for 15 min.
  - fr: Pendant ce temps, écrasez les poivrons, le piment et l’oignon et faites-les frire 12 min dans l’huile de palme, jusqu’à ce qu’elle ressorte. Salez.
    en: Meanwhile, crush the red peppers, Scotch bonnet and onion and fry in the palm oil for 12 min, until it seeps back out. Season.
  - fr: Essuyez l’igname et cuisez-la 10 min par fournée dans l’huile végétale à 150 °C, jusqu’à ce qu’elle soit tendre.
    en: Wipe the yam dry and cook it in the vegetable oil at 150 °C for 10 min per batch, until tender.
  - fr: Montez le feu 2 min pour former une croûte sans la brunir et servez avec la sauce.
    en: Raise the heat for 2 min to form a crust without browning and serve with the sauce.
