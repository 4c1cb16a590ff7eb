title: {fr: Sanga, en: Sanga}
aliases: [sangha, sangah]
summary:
  fr: Maïs frais et feuilles de zom cuits dans le jus de noix de palme, un plat beti de la saison des récoltes, sans sel.
  en: Fresh maize and zom leaves cooked in palm nut juice, a Beti harvest-season dish made without salt.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: bowl, plating: pool, base: beans yellow, sauce: leafy khaki orange, toppings: [leaves]}
ingredients:
  - 7 corn_cob | tendres | tender
  - 600 g nightshade_leaves | zom, sans tiges ni baies | zom, without stalks or berries
  - 300 g palm_nut_pulp
  - 600 ml water
  - 2 tbsp sugar
steps:
  - fr: Égrenez les épis de maïs au couteau et raclez-les pour recueillir leur jus.
    en: Cut the kernels from the corn cobs and scrape the cobs to catch their juice.
  - fr: Hachez les feuilles de morelle, blanchissez-les 5 min et jetez l’eau.
    en: Chop the nightshade leaves, blanch for 5 min and throw the water away.
  - fr: Alternez feuilles et maïs dans une marmite, puis versez dessus la pulpe de noix de palme délayée dans l’eau.
    en: Layer the leaves and corn in a pot, then pour over the palm nut pulp thinned with the water.
  - fr: Couvrez et cuisez 30 min à feu moyen sans remuer.
    en: Cover and cook for 30 min over medium heat without stirring.
  - fr: Mélangez, laissez épaissir 15 min à feu doux jusqu’à ce que la cuillère tienne presque debout, puis ajoutez le sucre.
    en: Stir, thicken for 15 min over low heat until a spoon almost stands up, then add the sugar.
