title: {fr: Moulah khoudra, en: Mullah khudra}
aliases: [khudra mafrouka, ملاح خضرة, خضرة مفروكة]
summary:
  fr: Corète hachée et battue dans un bouillon d’agneau à l’ail cru, un déjeuner qui revient chaque semaine.
  en: Chopped jute leaves beaten into lamb broth with raw garlic, a lunch that comes round every week.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
goes_with: [sd-salata-aswad]
starch: {side: eg-pain-baladi, dish: {fr: Moulah khoudra, en: Mullah khudra}, alternatives: [sd-kisra, sd-gurasa]}
art: {vessel: enamel, plating: beside, base: chapati tan, sauce: leafy dark_green, toppings: [meat]}
ingredients:
  - 400 g lamb | en petits morceaux | in small pieces
  - 2 onion | hachés | chopped
  - 2 tbsp vegetable_oil
  - 800 ml water
  - 400 g jute_leaves | hachées fin | finely chopped
  - 5 clove garlic
  - 1 tsp ground_coriander
  - 5 pita for_starch
  - salt
steps:
  - fr: Laissez les oignons blondir 8 min dans l’huile, puis raidissez-y l’agneau de tous côtés.
    en: Let the onions turn pale gold in the oil for 8 min, then seal the lamb in them on all sides.
  - fr: Versez l’eau, salez, fermez la marmite et comptez 50 min à feu doux. Sortez la viande quand elle est tendre.
    en: Pour in the water, season, close the pot and allow 50 min on low heat. Lift out the meat once tender.
  - fr: Jetez la corète dans le bouillon et cuisez-la 10 min sans couvercle, en ôtant la mousse.
    en: Drop the jute leaves into the broth and cook for 10 min without a lid, removing the froth.
  - fr: Pilez l’ail avec la coriandre, ajoutez-le hors du feu et fouettez jusqu’à ce que feuilles et bouillon ne fassent plus qu’un. Replongez-y l’agneau.
    en: Pound the garlic with the coriander, add it off the heat and whisk until leaves and broth become one. Slip the lamb back in.
  - fr: Servez avec le pain pita.
    en: Serve with the pitta.
    for_starch: true
