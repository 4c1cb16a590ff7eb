title: {fr: Baba ghanoug, en: Baba ghanoug}
aliases: [baba ganoush, بابا غنوج]
summary:
  fr: Aubergines brûlées écrasées au tahini, l’entrée des restaurants de poisson.
  en: Burnt aubergines mashed with tahini, the starter at fish restaurants.
type: starter
servings: 4
minutes: 40
frequency: sometimes
keeps: 2
art: {vessel: clay, plating: pool, base: mash beige, toppings: [lime], finish: herbs}
ingredients:
  - 2 aubergine
  - 3 tbsp tahini
  - 2 clove garlic | pilées | crushed
  - 1 lime
  - 0.5 tsp cumin
  - 6 sprig parsley optional
  - salt
steps:
  - fr: Piquez les aubergines et laissez-les s’affaisser 18 min sur la flamme, en les tournant.
    en: Prick the aubergines and let them slump over a flame for 18 min, turning.
  - fr: Retirez la peau et faites égoutter la chair 12 min.
    en: Strip off the skin and drain the flesh for 12 min.
  - fr: Écrasez-la à la fourchette avec le tahini, l’ail, le jus de citron vert, le cumin et du sel, puis ajoutez le persil.
    en: Mash it with a fork with the tahini, garlic, lime juice, cumin and salt, then add the parsley.
