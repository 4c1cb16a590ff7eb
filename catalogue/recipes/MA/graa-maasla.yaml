title: {fr: Potiron confit au miel, en: Honeyed pumpkin}
aliases: [graa maasla, قرعة معسلة]
summary:
  fr: Purée de potiron caramélisée à la cannelle, servie parmi les salades des repas de fête.
  en: Pumpkin purée caramelised with cinnamon, served among the salads at festive meals.
type: starter
servings: 6
minutes: 55
frequency: sometimes
occasions: [ceremony]
keeps: 4
freezes: true
art: {vessel: plate, plating: pool, base: mash orange, toppings: [cinnamon], finish: sesame}
ingredients:
  - 1.2 kg pumpkin | pelé, en morceaux | peeled, in chunks
  - 3 tbsp honey
  - 1 tsp cinnamon
  - 30 g butter
  - 1 tbsp sesame_seeds optional | grillées | toasted
  - 1 pinch salt
steps:
  - fr: Étuvez le potiron 25 min à couvert avec le sel et un fond d’eau.
    en: Stew the pumpkin, covered, for 25 min with the salt and a splash of water.
  - fr: Écrasez-le et laissez-le se dessécher 10 min à feu moyen.
    en: Crush it and let it dry out over medium heat for 10 min.
  - fr: Ajoutez beurre, miel et cannelle et remuez 12 min, jusqu’à ce qu’il brille comme une confiture.
    en: Add the butter, honey and cinnamon and stir for 12 min, until it shines like jam.
  - fr: Lissez dans de petites assiettes et semez le sésame.
    en: Smooth into small plates and sprinkle on the sesame.
