title: {fr: Poulet yassa, en: Chicken yassa}
aliases: [yassa ginaar, yassa au poulet, yassa guinar]
summary:
  fr: Poulet mariné au citron et mijoté dans une masse d’oignons, né en Casamance et servi aux invités.
  en: Lemon-marinated chicken simmered in a heap of onions, born in Casamance and served to guests.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
festive: true
frequency: everyday
occasions: [ceremony, eid_fitr]
keeps: 3
freezes: true
goes_with: [sn-sauce-kaani, sn-bissap, sn-jus-de-gingembre]
starch: {side: sn-riz-blanc, dish: {fr: Poulet yassa, en: Chicken yassa}, alternatives: [gn-fonio-nature, sn-vermicelles-nature, sn-pain]}
advance:
  hours: 8
  fr: Mettez le poulet à mariner au frais avec les oignons, l’ail, le jus des citrons, la moutarde, le poivre et du sel.
  en: Marinate the chicken in the fridge with the onions, garlic, lemon juice, mustard, pepper and salt.
art: {vessel: clay, plating: beside, base: rice, sauce: onion gold, toppings: [drumstick, olive, lime yellow]}
ingredients:
  - 1 kg chicken | en morceaux | in pieces
  - 6 onion | émincés | sliced
  - 3 clove garlic | écrasé | crushed
  - 3 lemon
  - 2 tbsp mustard
  - 1 tsp black_pepper
  - 3 tbsp vegetable_oil
  - 1 bay_leaf
  - 1 scotch_bonnet optional
  - 50 g green_olives optional
  - 500 g broken_rice for_starch
  - salt
steps:
  - fr: Sortez le poulet de la marinade et passez-le 15 min sous le gril bien chaud, en le retournant, jusqu’à ce que la peau brunisse.
    en: Take the chicken from the marinade and cook it under a hot grill for 15 min, turning, until the skin browns.
  - fr: "Égouttez les oignons en gardant le jus. Faites-les fondre 20 min dans l’huile à feu moyen : ils doivent blondir sans brûler."
    en: Drain the onions, keeping the juice. Soften them in the oil over medium heat for 20 min, until golden but not scorched.
  - fr: Ajoutez le poulet, la marinade, le laurier, le piment entier, les olives et de l’eau à mi-hauteur. Portez à ébullition, puis mijotez 30 min à couvert, jusqu’à ce que le jus de la viande soit clair.
    en: Add the chicken, marinade, bay leaf, whole Scotch bonnet, olives and water to come halfway up. Bring to the boil, cover and simmer for 30 min, until the juices run clear.
  - fr: Pendant ce temps, rincez le riz brisé et cuisez-le 18 min à feu doux, couvert, dans une fois et demie son volume d’eau salée.
    en: Meanwhile, rinse the broken rice and cook it, covered, on low heat for 18 min in one and a half times its volume of salted water.
    for_starch: true
  - fr: Retirez le piment et servez le poulet couvert de ses oignons.
    en: Remove the chilli and serve the chicken heaped with its onions.
