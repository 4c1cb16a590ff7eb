title: {fr: Manioc et gravy de poisson, en: Cassava and fish gravy}
summary:
  fr: Manioc bouilli sous une sauce d’oignons au maquereau, le solide petit-déjeuner du samedi.
  en: Boiled cassava under an onion and mackerel gravy, the solid Saturday breakfast.
type: breakfast
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 50
art: {vessel: clay, plating: beside, base: tubers white, sauce: onion red, toppings: [fish_steak]}
ingredients:
  - 900 g cassava
  - 550 g mackerel | vidés, en tronçons | gutted and cut up
  - 3 onion | émincés | sliced
  - 1 tbsp tomato_paste
  - 1 scotch_bonnet | haché | chopped
  - 3 tbsp vegetable_oil
  - 150 ml water
  - salt
steps:
  - fr: Épluchez le manioc, ôtez sa mèche centrale et cuisez-le 28 min à grande eau, jusqu’à ce qu’il se fende. Jetez l’eau.
    en: Peel the cassava, take out its central string and cook in plenty of water for 28 min, until it splits. Discard the water.
  - fr: Pendant ce temps, poêlez le maquereau salé 8 min dans l’huile. Réservez-le et faites revenir 8 min les oignons et le piment.
    en: Meanwhile, pan-fry the salted mackerel in the oil for 8 min. Set it aside and fry the onions and Scotch bonnet for 8 min.
  - fr: Ajoutez le concentré de tomate et l’eau mesurée, remettez le poisson 5 min et versez sur le manioc.
    en: Add the tomato purée and measured water, return the fish for 5 min and pour over the cassava.
