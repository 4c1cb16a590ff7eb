title: {fr: Telba fitfit, en: Telba fitfit}
aliases: [yetelba fitfit]
summary:
  fr: Injera mouillée de graines de lin grillées et moulues, un petit-déjeuner de jeûne au goût torréfié.
  en: Injera moistened with roasted ground linseed, a toasty fasting breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
art: {vessel: calabash, plating: pool, sauce: chunky tan, toppings: [chilli green], finish: spice}
ingredients:
  - 60 g linseed
  - 450 ml water
  - 1 tsp berbere optional
  - 1 shallot | hachée | chopped
  - 3 injera
  - salt
steps:
  - fr: Grillez les graines de lin à sec 4 min à feu moyen, couvercle à portée de main, car elles sautent.
    en: Dry-roast the linseed over medium heat for 4 min, with a lid to hand as it jumps.
  - fr: Laissez-les refroidir 5 min et réduisez-les en poudre fine.
    en: Cool it for 5 min and grind it to a fine powder.
  - fr: Délayez avec l’eau, le berbéré, l’échalote et du sel, jusqu’à ce que le mélange épaississe un peu.
    en: Whisk with the water, berbere, shallot and salt until the mixture thickens slightly.
  - fr: Versez sur les injeras coupées en morceaux et retournez une fois.
    en: Pour over the injera, cut into pieces, and turn once.
