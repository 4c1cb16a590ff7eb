title: {fr: Piment écrasé à l’aubergine, en: Crushed chilli and aubergine relish}
summary:
  fr: Piment et petites aubergines cuits à la vapeur puis écrasés, posés au bord de chaque plat de riz.
  en: Chilli and small aubergines steamed and crushed, set at the edge of every dish of rice.
type: side
servings: 6
minutes: 25
frequency: everyday
keeps: 3
art: {vessel: clay, plating: pool, sauce: chunky khaki, toppings: [chilli, lime]}
ingredients:
  - 5 african_aubergine
  - 2 scotch_bonnet
  - 2 tsp soumbala | en poudre | ground
  - 0.5 lime
  - salt
steps:
  - fr: Cuisez les aubergines fendues et les piments 18 min à la vapeur, jusqu’à ce qu’ils s’affaissent.
    en: Steam the split aubergines and the Scotch bonnets for 18 min, until they slump.
  - fr: Écrasez d’abord les piments avec le sel, à la cuillère, puis la chair des aubergines.
    en: Crush the chillies with the salt first, using a spoon, then the aubergine flesh.
  - fr: Relevez de soumbala et de jus de citron vert, et servez par toutes petites doses.
    en: Sharpen with the locust beans and lime juice, and serve in very small amounts.
