title: {fr: Tershi, en: Tershi}
aliases: [chershi, tirshi, ترشي]
summary:
  fr: Purée de potiron aillée et citronnée, entrée du shabbat des juifs de Tripoli.
  en: A garlicky, lemony pumpkin mash, a Sabbath starter of the Jews of Tripoli.
type: starter
servings: 4
minutes: 35
frequency: regional
keeps: 3
art: {vessel: clay, plating: pool, base: mash orange, toppings: [lime yellow], finish: spice}
ingredients:
  - 650 g pumpkin | en cubes | cubed
  - 1 potato | en cubes | cubed
  - 4 clove garlic | écrasé | crushed
  - 1 tsp caraway | moulu | ground
  - 0.5 tsp chilli_powder optional
  - 1 lemon
  - 2 tbsp olive_oil
  - salt
steps:
  - fr: Cuisez le potiron et la pomme de terre 18 min à l’eau, puis laissez-les s’égoutter 5 min dans la passoire.
    en: Boil the pumpkin and potato for 18 min, then let them steam dry in the colander for 5 min.
  - fr: Pilez-les grossièrement avec l’ail, le carvi, le piment et du sel.
    en: Pound them roughly with the garlic, caraway, chilli powder and salt.
  - fr: Ajoutez le jus du citron jusqu’à ce que la purée soit bien acidulée et arrosez d’huile. Servez froid.
    en: Add lemon juice until distinctly sharp and drizzle with the oil. Serve cold.
