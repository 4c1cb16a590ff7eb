title: {fr: Riz étuvé, en: Parboiled rice}
aliases: [riz du pays, barabara]
summary:
  fr: Le riz du pays, étuvé avant le décorticage, dont les grains restent fermes sous les sauces guinéennes.
  en: Guinea’s own rice, parboiled before husking, whose grains stay firm under a sauce.
type: side
servings: 4
minutes: 35
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pool, base: rice cream}
ingredients:
  - 400 g parboiled_rice
  - 950 ml water
  - 0.5 tsp salt
steps:
  - fr: Triez le riz étuvé pour en ôter les petits cailloux et lavez-le jusqu’à ce que l’eau reste claire.
    en: Pick over the parboiled rice for small stones and wash it until the water stays clear.
  - fr: Jetez-le dans l’eau bouillante salée, fermez la marmite et comptez 22 min à feu doux.
    en: Drop it into the boiling salted water, close the pot and allow 22 min on low heat.
  - fr: Éteignez, patientez 5 min sans découvrir et retournez-le à la spatule.
    en: Turn off the heat, wait 5 min without lifting the lid and turn it over with a spatula.
