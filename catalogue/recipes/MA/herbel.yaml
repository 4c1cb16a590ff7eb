title: {fr: Herbel, en: Herbel}
aliases: [harbel, soupe de blé au lait, هربل]
summary:
  fr: Blé mondé crevé dans le lait et la fleur d’oranger, le petit-déjeuner du matin de l’Aïd.
  en: Hulled wheat burst in milk with orange blossom, the breakfast of Eid morning.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 140
festive: true
frequency: sometimes
occasions: [eid_fitr]
keeps: 2
advance:
  hours: 10
  fr: Lavez le blé et laissez-le tremper toute la nuit.
  en: Wash the wheat berries and leave them to soak overnight.
art: {vessel: clay, plating: pool, base: porridge white, toppings: [butter], finish: syrup}
ingredients:
  - 280 g wheat_berries | mondé | hulled
  - 1.6 l water
  - 800 ml milk
  - 35 g butter
  - 1 tbsp orange_blossom_water
  - 4 tbsp honey
  - 0.5 tsp salt
steps:
  - fr: Portez le blé égoutté à ébullition dans l’eau salée, puis cuisez-le 1 h 50 à couvert et à feu doux, jusqu’à ce que les grains éclatent. Ajoutez un peu d’eau chaude si le fond sèche.
    en: Bring the drained wheat to the boil in the salted water, then cook, covered, over low heat for 1 h 50, until the grains burst. Add a little hot water if the pan dries out.
  - fr: Versez le lait et remuez 20 min à feu doux, le temps qu’il devienne crémeux.
    en: Pour in the milk and stir over low heat for 20 min while it turns creamy.
  - fr: Parfumez de fleur d’oranger. Servez chaque bol avec un peu de beurre et de miel au centre.
    en: Flavour with the orange blossom water. Serve each bowl with a little of the butter and honey in the middle.
