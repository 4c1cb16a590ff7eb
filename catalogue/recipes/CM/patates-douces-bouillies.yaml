title: {fr: Patates douces bouillies, en: Boiled sweet potatoes}
summary:
  fr: Des patates à l’eau, dont la douceur répond aux légumes amers ou acides.
  en: Plain sweet potatoes, whose sweetness offsets bitter or sour greens.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 2
art: {vessel: clay, plating: beside, base: tubers yellow}
ingredients:
  - 1 kg sweet_potato
  - 1.5 l water
  - 0.5 tsp salt
steps:
  - fr: Épluchez les patates douces et jetez-les à mesure, en gros morceaux, dans la marmite d’eau pour qu’elles restent claires.
    en: Pare the sweet potatoes, dropping them in big chunks into the pot of water as you go so that they stay pale.
  - fr: Ajoutez le sel, cuisez 20 min à petits bouillons et égouttez avant qu’elles ne se défassent.
    en: Add the salt, cook at a gentle boil for 20 min and drain before they fall apart.
