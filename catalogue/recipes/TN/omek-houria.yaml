title: {fr: Omek houria, en: Omek houria}
aliases: [ommok houria, houria, أمك حورية]
summary:
  fr: Carottes écrasées à la harissa et au carvi, une kémia qui ouvre l’appétit.
  en: Carrots mashed with harissa and caraway, a little dish to whet the appetite.
type: starter
servings: 4
minutes: 35
frequency: everyday
keeps: 2
art: {vessel: plate, plating: pool, base: mash orange, toppings: [olive black, egg], finish: herbs}
ingredients:
  - 6 carrot | en tronçons | in chunks
  - 2 egg
  - 2 clove garlic | pilé | pounded
  - 2 tsp harissa optional
  - 1 tsp caraway | moulu | ground
  - 1 tbsp vinegar
  - 2 tbsp olive_oil
  - 30 g black_olives optional
  - salt
steps:
  - fr: Faites bouillir les carottes 20 min et les œufs 10 min. Laissez les carottes s’égoutter à fond.
    en: Boil the carrots for 20 min and the eggs for 10 min. Let the carrots drain completely.
  - fr: Écrasez-les à la fourchette avec l’ail, la harissa, le carvi, le vinaigre et du sel.
    en: Fork them to a rough mash with the garlic, harissa, caraway, vinegar and salt.
  - fr: Servez froid, sous l’huile, les olives et les œufs en quartiers.
    en: Serve cold, under the oil, olives and quartered eggs.
