title: {fr: Tajine aux coings et gombos, en: Quince and okra tagine}
aliases: [tajine sferjel, sferjel bel mloukhia, طاجين السفرجل والملوخية]
summary:
  fr: Tajine d’automne de Fès et de Meknès, où les coings au miel côtoient de petits gombos.
  en: An autumn tagine from Fez and Meknes that sets honeyed quinces beside small okra.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 125
festive: true
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Tajine aux coings et gombos, en: Quince and okra tagine}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: onion gold, toppings: [meat, fruit_cubes caramel, okra]}
ingredients:
  - 750 g lamb
  - 2 quince | en quartiers épépinés | cored and quartered
  - 250 g okra | petits | small
  - 2 onion | hachés | chopped
  - 1.5 tsp ground_ginger
  - 1 pinch saffron
  - 0.5 tsp cinnamon
  - 2 tbsp honey
  - 2 tbsp olive_oil
  - 600 ml water
  - 350 g round_bread for_starch
  - salt
steps:
  - fr: Faites revenir l’agneau 10 min dans l’huile chaude avec les oignons, le gingembre, le safran et du sel. Ajoutez l’eau et cuisez 1 h 20 à couvert et à feu doux.
    en: Fry the lamb in the hot oil for 10 min with the onions, ginger, saffron and salt. Add the water and cook, covered, over low heat for 1 h 20.
  - fr: Pendant ce temps, pochez les coings non pelés 20 min dans une casserole d’eau, jusqu’à ce qu’ils soient juste tendres. Égouttez-les et glacez-les 10 min à la poêle avec le miel, la cannelle et un peu de sauce.
    en: Meanwhile, poach the unpeeled quinces in a pan of water for 20 min, until just tender. Drain and glaze them in a frying pan for 10 min with the honey, cinnamon and a little sauce.
  - fr: Équeutez les gombos sans les percer, glissez-les près de la viande et laissez-les 15 min à découvert, sans remuer.
    en: Trim the okra without piercing the pods, slip them in beside the meat and cook, uncovered, for 15 min without stirring.
  - fr: Alternez coings et gombos autour de l’agneau et nappez de sauce.
    en: Alternate quince and okra around the lamb, then spoon over the sauce.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
