title: {fr: Boga la nazi, en: Boga la nazi}
summary:
  fr: Potiron confit dans un lait de coco sucré, mangé le matin ou après une journée de jeûne.
  en: Pumpkin cooked down in sweetened coconut milk, eaten in the morning or after a day’s fast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: sometimes
occasions: [iftar]
keeps: 2
goes_with: [tz-chai-ya-mchaichai]
art: {vessel: bowl, plating: pool, sauce: creamy cream, toppings: [pumpkin]}
ingredients:
  - 1.2 kg pumpkin
  - 200 ml water
  - 230 ml coconut_milk
  - 4 tbsp sugar
  - 0.5 tsp cardamom | moulue | ground
steps:
  - fr: Coupez le potiron pelé en gros pavés et étuvez-les 12 min avec l’eau.
    en: Cut the peeled pumpkin into big blocks and steam them in the water, covered, for 12 min.
  - fr: Mélangez le lait de coco, le sucre et la cardamome, et versez dans la casserole.
    en: Stir the coconut milk, sugar and cardamom together and pour into the pan.
  - fr: Laissez réduire 12 min à découvert, jusqu’à ce que les pavés soient translucides sur les bords.
    en: Reduce, uncovered, for 12 min, until the blocks are translucent at the edges.
