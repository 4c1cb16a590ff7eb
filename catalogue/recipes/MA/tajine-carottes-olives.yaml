title: {fr: Tajine de veau aux carottes, en: Veal and carrot tagine}
aliases: [lham bel khizou, tajine khizou zitoun, طاجين خيزو والزيتون]
summary:
  fr: Veau, carottes fondantes et olives citronnées, un tajine économique de tous les jours.
  en: Veal, soft carrots and lemony olives, a thrifty everyday tagine.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: everyday
keeps: 3
freezes: true
goes_with: [ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Tajine de veau aux carottes, en: Veal and carrot tagine}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: onion gold, toppings: [carrot, meat, olive], finish: herbs}
ingredients:
  - 450 g veal | en morceaux | in pieces
  - 8 carrot
  - 1 onion | haché | chopped
  - 2 clove garlic | haché | chopped
  - 60 g green_olives optional
  - 0.5 lemon
  - 0.5 bunch parsley | haché | chopped
  - 1 tsp ground_ginger
  - 1 tsp paprika
  - 3 tbsp olive_oil
  - 450 ml water
  - 280 g round_bread for_starch
  - salt
steps:
  - fr: Faites revenir le veau 8 min dans l’huile avec l’oignon, l’ail, le gingembre et du sel, puis ajoutez l’eau et laissez cuire à couvert 35 min à feu doux.
    en: Fry the veal in the oil for 8 min with the onion, garlic, ginger and salt, then add the water and cook, covered, for 35 min over low heat.
  - fr: Fendez les carottes en long et ôtez leur cœur s’il est dur.
    en: Split the carrots lengthways and cut out the cores if they are woody.
  - fr: Disposez-les en étoile sur la viande, poudrez de paprika et de persil et laissez mijoter 35 min à couvert, jusqu’à ce que le veau et les carottes soient tendres.
    en: Lay them in a star over the meat, sprinkle with the paprika and parsley and simmer, covered, for 35 min, until the veal and carrots are tender.
  - fr: Ajoutez les olives et le jus de citron, puis faites réduire 8 min à découvert.
    en: Add the olives and lemon juice, then reduce, uncovered, for 8 min.
  - fr: Mangez avec le pain.
    en: Eat with the bread.
    for_starch: true
