title: {fr: Sauce au tamarin, en: Tamarind relish}
aliases: [soos daqaar, sauce dakhar]
summary:
  fr: Le petit bol aigre-doux posé à côté du riz rouge pour en couper le gras.
  en: The little sweet-sour bowl set beside red rice to cut its richness.
type: side
servings: 6
minutes: 25
frequency: everyday
keeps: 4
art: {vessel: bowl, plating: pool, sauce: smooth brown, toppings: [chilli]}
ingredients:
  - 90 g tamarind
  - 250 ml water
  - 0.5 onion | haché fin | finely chopped
  - 1.5 tbsp sugar
  - 2 pinch chilli_powder optional
  - salt
steps:
  - fr: Rincez le tamarin, couvrez-le de l’eau bouillante et laissez-le mollir 10 min.
    en: Rinse the tamarind, cover it with the boiling water and let it soften for 10 min.
  - fr: Écrasez-le à la cuillère et ôtez fibres et noyaux.
    en: Mash it with a spoon and pick out the fibres and stones.
  - fr: Faites frémir 7 min avec l’oignon, le sucre, le piment et du sel, jusqu’à consistance de sirop. Servez tiède.
    en: Simmer with the onion, sugar, chilli and salt for 7 min, until syrupy. Serve warm.
