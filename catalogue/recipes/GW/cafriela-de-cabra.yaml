title: {fr: Cafriela de chèvre, en: Goat cafriela}
aliases: [cafriela de cabra]
summary:
  fr: De la chèvre attendrie au citron, grillée puis roulée dans un beurre à l’oignon, pour les cérémonies.
  en: Goat made tender with lemon, grilled and then rolled in onion butter, for ceremonies.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
festive: true
frequency: sometimes
occasions: [ceremony, eid_adha]
keeps: 3
freezes: true
goes_with: [gw-sumo-de-cabaceira]
starch: {side: ci-riz-blanc, dish: {fr: Cafriela de chèvre, en: Goat cafriela}, alternatives: [cm-manioc-bouilli, sn-pain]}
art: {vessel: clay, plating: beside, base: rice, sauce: onion gold, toppings: [chop, lime yellow]}
ingredients:
  - 900 g goat | en gros morceaux | in large pieces
  - 5 clove garlic | pilé | pounded
  - 3 lemon
  - 2 bird_chilli optional | pilés | pounded
  - 1 bay_leaf
  - 3 onion | émincés | sliced
  - 40 g butter
  - 400 g rice for_starch
  - salt
steps:
  - fr: Mettez la chèvre dans une cocotte avec l’ail, les piments, le laurier, du sel, les deux tiers du jus des citrons et de l’eau à mi-hauteur. Cuisez 1 h 10 à couvert, à feu doux, jusqu’à ce qu’elle soit tendre.
    en: Put the goat in a casserole with the garlic, chillies, bay leaf, salt, two thirds of the lemon juice and water to come halfway up. Cook, covered, on low heat for 1 h 10, until tender.
  - fr: Sortez les morceaux et faites-les griller 10 min sur la braise ou sous le gril, jusqu’à ce que les bords noircissent.
    en: Lift out the pieces and grill them over embers or under the grill for 10 min, until the edges char.
  - fr: Pendant ce temps, cuisez le riz 18 min à l’étouffée, dans le double de son volume d’eau salée.
    en: Meanwhile, cook the rice for 18 min, tightly covered, in double its volume of salted water.
    for_starch: true
  - fr: Faites fondre les oignons 10 min dans le jus de la cocotte avec le beurre. Ajoutez le reste de citron et tournez-y la viande.
    en: Soften the onions in the casserole’s juices with the butter for 10 min. Add the remaining lemon and turn the meat in it.
