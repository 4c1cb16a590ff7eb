title: {fr: Tajine de chameau aux dattes, en: Camel tagine with dates}
aliases: [tajine de dromadaire, طاجين لحم الجمل]
summary:
  fr: Viande de dromadaire très longuement mijotée avec des oignons et des dattes, un tajine du Sud marocain.
  en: Dromedary meat simmered for hours with onions and dates, a tagine from southern Morocco.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 200
frequency: regional
keeps: 3
freezes: true
goes_with: [ma-the-menthe]
starch: {side: ma-pain-rond, dish: {fr: Tajine de chameau aux dattes, en: Camel tagine with dates}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: onion brown, toppings: [meat dark_brown, date]}
ingredients:
  - 650 g camel | en gros cubes | in large cubes
  - 3 onion | émincés | sliced
  - 3 clove garlic | écrasé | crushed
  - 16 dates | dénoyautées | stoned
  - 2 tsp ras_el_hanout
  - 1 tsp cumin
  - 4 tbsp olive_oil
  - 700 ml water
  - 400 g round_bread for_starch
  - salt
steps:
  - fr: Faites dorer la viande de chameau 10 min dans l’huile, en plusieurs fois.
    en: Brown the camel meat in the oil for 10 min, in batches.
  - fr: Remettez toute la viande dans la cocotte, ajoutez oignons, ail, ras el-hanout, cumin et sel, et laissez suer 10 min.
    en: Return all the meat to the pot, add the onions, garlic, ras el hanout, cumin and salt, and sweat for 10 min.
  - fr: Versez l’eau et maintenez un léger frémissement 2 h 40 à couvert, jusqu’à ce que la viande s’effiloche à la fourchette.
    en: Pour in the water and keep at a bare simmer, covered, for 2 h 40, until the meat pulls apart with a fork.
  - fr: Faites mijoter les dattes 12 min dans la sauce, à découvert, sans les écraser.
    en: Simmer the dates in the sauce, uncovered, for 12 min without crushing them.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
