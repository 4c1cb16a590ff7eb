title: {fr: Vermicelles au poulet, en: Steamed vermicelli with chicken}
summary:
  fr: Vermicelles à la vapeur, raisins secs et poulet aux oignons, un classique de la Korité et des réceptions.
  en: Steamed vermicelli with raisins and chicken in onions, a classic for Korité and receptions.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 80
festive: true
frequency: sometimes
occasions: [eid_fitr, ceremony]
keeps: 3
freezes: true
goes_with: [sn-jus-de-gingembre, sn-bouye]
starch: {side: sn-vermicelles-nature, dish: {fr: Poulet sauce oignon, en: Chicken in onion sauce}, alternatives: [ma-couscous-nature, sn-riz-blanc, sn-pain]}
art: {vessel: enamel, plating: crown, base: noodles gold, toppings: [drumstick, onion caramel, raisin, olive]}
ingredients:
  - 1.4 kg chicken | découpé | jointed
  - 4 clove garlic | pilé | pounded
  - 1 tsp black_pepper
  - 2 tbsp mustard
  - 2 tbsp vinegar
  - 2 tbsp vegetable_oil
  - 7 onion | en dés | diced
  - 60 g green_olives optional
  - 500 g vermicelli for_starch
  - 2 tbsp vegetable_oil for_starch | pour les vermicelles | for the vermicelli
  - 60 g raisins for_starch
  - 20 g butter for_starch
  - salt
steps:
  - fr: Enrobez le poulet d’ail, de poivre, de sel et de la moitié de la moutarde. Dorez-le 15 min à feu vif dans l’huile.
    en: Coat the chicken with the garlic, pepper, salt and half the mustard. Brown it in the oil over high heat for 15 min.
  - fr: Ajoutez les oignons, le vinaigre, les olives, le reste de moutarde et un fond d’eau. Mijotez 45 min à couvert, jusqu’à ce que la sauce soit brune et le jus du poulet clair.
    en: Add the onions, vinegar, olives, remaining mustard and a splash of water. Cover and simmer for 45 min, until the sauce is brown and the chicken juices run clear.
  - fr: Pendant ce temps, frottez les vermicelles avec leur huile et cuisez-les 15 min à la vapeur. Arrosez-les de la moitié de leur volume d’eau salée, ajoutez les raisins secs et remettez 20 min à la vapeur, en les mouillant encore s’ils restent fermes.
    en: Meanwhile, rub the vermicelli with their oil and steam for 15 min. Sprinkle with half their volume of salted water, add the raisins and steam for another 20 min, wetting them again if they stay firm.
    for_starch: true
  - fr: Démêlez-les à la fourchette avec le beurre et dressez le poulet et ses oignons au sommet.
    en: Fork the butter through to separate the strands, and pile the chicken and its onions on top.
    for_starch: true
