title: {fr: Tajine de courgettes à l’origan, en: Courgette and oregano tagine}
aliases: [graa bel zaatar, tajine de courgettes au zaatar, طاجين القرعة بالزعتر]
summary:
  fr: Tajine d’été au veau et aux petites courgettes, parfumé du zaatar des montagnes, un origan sauvage.
  en: A summer tagine of veal and small courgettes, scented with mountain zaatar, a wild oregano.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: sometimes
keeps: 3
goes_with: [ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Tajine de courgettes à l’origan, en: Courgette and oregano tagine}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: clear gold, toppings: [courgette, meat], finish: herbs}
ingredients:
  - 500 g veal | en cubes | cubed
  - 800 g courgette | petites, fendues | small, split
  - 1 onion | émincé | sliced
  - 3 clove garlic | écrasé | crushed
  - 1 tbsp oregano
  - 1 tsp ground_ginger
  - 0.5 tsp turmeric
  - 2 tbsp olive_oil
  - 350 ml water
  - 320 g round_bread for_starch
  - salt
steps:
  - fr: Laissez le veau et l’oignon prendre couleur 10 min dans l’huile. Ajoutez l’ail, le gingembre, le curcuma et du sel.
    en: Brown the veal and onion in the oil for 10 min. Add the garlic, ginger, turmeric and salt.
  - fr: Versez l’eau et faites mijoter 55 min sous couvercle, jusqu’à ce que la viande soit presque tendre.
    en: Pour in the water and simmer under a lid for 55 min, until the meat is almost tender.
  - fr: Couchez les courgettes dessus, froissez la moitié de l’origan sur elles et cuisez 15 min à couvert, jusqu’à ce qu’elles soient tendres.
    en: Lay the courgettes on top, crumble half the oregano over them and cook, covered, for 15 min, until tender.
  - fr: Faites évaporer leur eau 5 min à découvert et ajoutez le reste d’origan.
    en: Boil off their liquid, uncovered, for 5 min and add the rest of the oregano.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
