title: {fr: Manioc et gravy de poisson, en: Cassava and fish gravy}
summary:
  fr: Manioc bouilli sous une sauce d’oignons au maquereau, le solide petit-déjeuner du samedi.
  en: Boiled cassava under an onion and mackerel gravy, the solid Saturday breakfast.
type: breakfast
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
starch: {side: cm-manioc-bouilli, dish: {fr: Gravy de poisson, en: Fish gravy}, alternatives: [cm-plantains-bouillis, rw-ibijumba, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: tubers white, sauce: onion red, toppings: [fish_steak]}
ingredients:
  - 900 g cassava for_starch
  - 550 g mackerel | vidés, en tronçons | gutted and cut up
  - 3 onion | émincés | sliced
  - 1 tbsp tomato_paste
  - 1 scotch_bonnet optional | haché | chopped
  - 3 tbsp vegetable_oil
  - 150 ml water
  - salt
steps:
  - fr: Poêlez le maquereau salé 8 min dans l’huile. Réservez-le et faites revenir 8 min les oignons et le piment.
    en: Pan-fry the salted mackerel in the oil for 8 min. Set it aside and fry the onions and Scotch bonnet for 8 min.
  - fr: Pendant ce temps, épluchez le manioc, ôtez sa mèche centrale et cuisez-le 28 min à grande eau, jusqu’à ce qu’il se fende. Jetez l’eau ; il se sert sous la sauce.
    en: Meanwhile, peel the cassava, take out its central string and cook in plenty of water for 28 min, until it splits. Discard the water; it is served under the gravy.
    for_starch: true
  - fr: Ajoutez le concentré de tomate et l’eau mesurée, salez et remettez le poisson à mijoter 5 min.
    en: Add the tomato purée and measured water, season and return the fish to simmer for 5 min.
