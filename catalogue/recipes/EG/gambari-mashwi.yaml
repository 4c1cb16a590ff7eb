title: {fr: Gambari mashwi, en: Gambari mashwi}
aliases: [crevettes grillées à l’égyptienne, جمبري مشوي]
summary:
  fr: Crevettes grillées à la plaque dans leur carapace, avec une sauce au sésame, pour les dîners d’été en bord de mer.
  en: Prawns griddled in their shells, with a sesame sauce, for summer dinners by the sea.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: rare
keeps: 1
goes_with: [eg-salata-baladi, eg-baba-ghanoug]
starch: {side: eg-pain-baladi, dish: {fr: Gambari mashwi, en: Gambari mashwi}, alternatives: [eg-roz-abyad]}
art: {vessel: enamel, plating: pile, sauce: creamy beige, toppings: [prawn, lime], finish: spice}
ingredients:
  - 700 g prawns | grosses, entières | large, whole
  - 4 clove garlic
  - 2 tsp cumin
  - 0.5 tsp chilli_powder optional
  - 3 lime
  - 2 tbsp vegetable_oil
  - 4 tbsp tahini
  - 4 pita for_starch
  - salt
steps:
  - fr: Fendez le dos des crevettes aux ciseaux et tirez le boyau, sans les décortiquer.
    en: Snip the prawns open down the back and pull out the vein, leaving the shells on.
  - fr: Écrasez l’ail avec le cumin, le piment, du sel et le jus des citrons verts. Réservez-en un tiers ; mêlez le reste à l’huile et faites-le pénétrer dans les fentes.
    en: Crush the garlic with the cumin, chilli, salt and lime juice. Set a third aside; mix the rest with the oil and work it into the slits.
  - fr: Faites chauffer une grande plaque en fonte. Fouettez le tahini avec l’assaisonnement réservé et assez d’eau pour obtenir une sauce coulante.
    en: Heat a large cast-iron griddle. Whisk the tahini with the reserved seasoning and enough water to make a pourable sauce.
  - fr: Grillez les crevettes 3 min par face à feu vif, jusqu’à ce que la carapace noircisse par endroits et que la chair soit opaque.
    en: Griddle the prawns for 3 min a side over high heat, until the shells char in places and the flesh is opaque.
  - fr: Chacun les décortique à table et les trempe dans la sauce.
    en: Everyone peels their own at the table and dips them in the sauce.
  - fr: Présentez les pains pita à côté.
    en: Serve the pittas alongside.
    for_starch: true
