title: {fr: Sauce feuilles de manioc, en: Guinean cassava leaf sauce}
aliases: [mafé hakko bantara, haako bantara, bantara, borokhé]
summary:
  fr: Feuilles de manioc pilées, bœuf et bonga fumé à l’huile rouge, le déjeuner préféré du Fouta-Djalon à la côte.
  en: Pounded cassava leaves, beef and smoked bonga in red oil, the favourite lunch from Fouta Djallon to the coast.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 135
frequency: everyday
keeps: 2
freezes: true
goes_with: [gn-puree-de-piment]
starch: {side: gn-riz-etuve, dish: {fr: Sauce feuilles de manioc, en: Guinean cassava leaf sauce}, alternatives: [gn-fonio-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy dark_green red, toppings: [meat, smoked_fish, chilli]}
ingredients:
  - 600 g cassava_leaves | finement pilées | finely pounded
  - 500 g beef | en morceaux | in pieces
  - 150 g smoked_fish | bonga, sans arêtes | bonga, boned
  - 2 onion
  - 1 scotch_bonnet optional
  - 1 aubergine | pelée | peeled
  - 6 okra | pilés | pounded
  - 70 g peanut_paste
  - 100 ml palm_oil
  - 750 g parboiled_rice for_starch
  - salt
steps:
  - fr: Faites bouillir les feuilles de manioc et le bœuf 50 min dans une grande quantité d’eau, sans couvercle.
    en: Boil the cassava leaves and beef in a large quantity of water for 50 min, uncovered.
  - fr: Pilez le poisson fumé avec les oignons et le piment. Ajoutez cette pâte, l’aubergine en quartiers, la pâte d’arachide et du sel ; cuisez 30 min à feu moyen.
    en: Pound the smoked fish with the onions and Scotch bonnet. Add this paste, the quartered aubergine, the peanut paste and salt; cook over medium heat for 30 min.
  - fr: Écrasez l’aubergine dans la sauce, versez l’huile de palme et laissez 20 min à feu doux. Ajoutez les gombos et cuisez encore 15 min, jusqu’à ce que l’eau soit partie et que l’huile affleure.
    en: Crush the aubergine into the sauce, pour in the palm oil and leave on low heat for 20 min. Add the okra and cook for 15 min more, until the water has gone and the oil shows.
  - fr: Pendant ce temps, cuisez le riz étuvé 22 min à couvert et à feu doux dans deux fois son volume d’eau salée. Couvrez-le de feuilles au moment de servir.
    en: Meanwhile, cook the parboiled rice, covered, on low heat for 22 min in twice its volume of salted water. Cover it with the leaves to serve.
    for_starch: true
