title: {fr: Manhanga, en: Manhanga}
aliases: [nhanga]
summary:
  fr: Quartiers de potiron cuits dans leur écorce, qui remplacent le pain au petit-déjeuner en automne.
  en: Wedges of pumpkin cooked in the rind, which stand in for bread at breakfast in autumn.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: pile, toppings: [pumpkin, butter]}
ingredients:
  - 2 kg pumpkin | à chair farineuse | a floury kind
  - 300 ml water
  - 30 g butter
  - 2 tbsp brown_sugar
  - salt
steps:
  - fr: Lavez le potiron, taillez-le en quartiers et grattez les graines, sans le peler.
    en: Wash the pumpkin, cut it into wedges and scrape out the seeds, leaving it unpeeled.
  - fr: Calez-les écorce en bas dans une marmite avec l’eau salée et laissez cuire à couvert 28 min à feu moyen, jusqu’à ce que la chair soit tendre et l’eau presque évaporée.
    en: Wedge them rind down in a pot with the salted water and cover over medium heat for 28 min, until the flesh is tender and the water almost gone.
  - fr: Mettez un peu de beurre et de sucre roux dans chaque creux et mangez à la cuillère.
    en: Put a little butter and brown sugar in each hollow and eat with a spoon.
