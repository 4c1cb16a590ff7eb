title: {fr: Amlou, en: Amlou}
aliases: [amlu, pâte d’amandes à l’argan, أملو]
summary:
  fr: Pâte coulante du Souss aux amandes grillées, à l’huile d’argan et au miel, où l’on trempe le pain du matin.
  en: A runny paste of roasted almonds, argan oil and honey from the Souss, for dipping the morning bread.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 35
frequency: regional
keeps: 7
goes_with: [ma-the-menthe]
art: {vessel: clay, plating: beside, base: loaf, sauce: smooth caramel gold, toppings: [almond]}
ingredients:
  - 180 g almonds | avec leur peau | skin on
  - 4 tbsp argan_oil | alimentaire | culinary
  - 3 tbsp honey
  - 1 pinch salt
  - 420 g round_bread
steps:
  - fr: Torréfiez les amandes 14 min au four préchauffé à 170 °C, jusqu’à ce qu’elles soient blondes à cœur. Laissez-les tiédir 10 min.
    en: Roast the almonds in a preheated oven at 170 °C for 14 min, until golden inside. Let them cool for 10 min.
  - fr: Broyez-les 6 min au robot avec le sel, en raclant les parois, jusqu’à obtenir une pâte luisante.
    en: Grind them with the salt in a processor for 6 min, scraping the sides, to a glossy paste.
  - fr: Incorporez à la cuillère l’huile d’argan, puis le miel. Servez dans une coupelle, avec le pain.
    en: Stir in the argan oil with a spoon, then the honey. Serve in a saucer with the bread.
