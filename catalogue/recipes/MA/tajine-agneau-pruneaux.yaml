title: {fr: Tajine d’agneau aux pruneaux, en: Lamb tagine with prunes}
aliases: [lham bel barkouk, tajine barqouq, طاجين اللحم بالبرقوق]
summary:
  fr: Agneau fondant, pruneaux caramélisés et amandes, le plat sucré-salé des mariages.
  en: Melting lamb, caramelised prunes and almonds, the sweet and savoury dish of weddings.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 130
festive: true
frequency: sometimes
occasions: [ceremony, eid_adha]
keeps: 3
freezes: true
goes_with: [ma-zaalouk, ma-taktouka, ma-oranges-cannelle]
starch: {side: ma-pain-rond, dish: {fr: Tajine d’agneau aux pruneaux, en: Lamb tagine with prunes}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: onion caramel, toppings: [meat, date black, almond], finish: sesame}
ingredients:
  - 1.2 kg lamb | en gros morceaux | in large pieces
  - 3 onion | râpés | grated
  - 3 clove garlic | écrasé | crushed
  - 2 tsp ground_ginger
  - 0.5 tsp black_pepper
  - 1 cinnamon_stick
  - 2 pinch saffron
  - 300 g prunes
  - 2 tbsp honey
  - 1 tsp cinnamon
  - 70 g almonds optional | mondées | blanched
  - 1 tbsp sesame_seeds optional
  - 2 tbsp vegetable_oil
  - 500 ml water
  - 500 g round_bread for_starch
  - salt
steps:
  - fr: Faites colorer l’agneau 10 min dans l’huile avec les oignons, l’ail, le gingembre, le poivre, le bâton de cannelle, le safran et du sel.
    en: Brown the lamb in the oil for 10 min with the onions, garlic, ginger, pepper, cinnamon stick, saffron and salt.
  - fr: "Mouillez avec l’eau, couvrez et laissez cuire 1 h 30 à feu doux : la viande doit se détacher de l’os."
    en: Add the water, cover and cook over low heat for 1 h 30; the meat should come away from the bone.
  - fr: Pendant ce temps, pochez les pruneaux 15 min dans une casserole d’eau, égouttez-les, puis faites-les confire 10 min avec le miel, la cannelle moulue et une louche de sauce.
    en: Meanwhile, poach the prunes in a pan of water for 15 min, drain, then glaze them for 10 min with the honey, ground cinnamon and a ladle of the sauce.
  - fr: Dorez les amandes 5 min dans une poêle sèche, en ajoutant le sésame tout à la fin.
    en: Toast the almonds in a dry pan for 5 min, adding the sesame at the very end.
  - fr: Découvrez la viande et faites épaissir la sauce 10 min. Garnissez de pruneaux, d’amandes et de sésame.
    en: Uncover the meat and thicken the sauce for 10 min. Top with the prunes, almonds and sesame.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
