title: {fr: Baca de riz, en: Rice baca}
aliases: [bouillie de riz]
summary:
  fr: Bouillie de brisures de riz à la muscade et au lait concentré, le matin des écoliers.
  en: Broken rice porridge with nutmeg and condensed milk, the schoolchild’s breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 40
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
goes_with: [ci-gbofloto]
same_as: cg-riz-au-lait
art: {vessel: clay, plating: pool, base: porridge white, finish: spice}
ingredients:
  - 180 g broken_rice
  - 1.3 l water
  - 140 g condensed_milk
  - 1 sachet vanilla_sugar
  - 1 pinch nutmeg
  - 1 pinch salt
steps:
  - fr: Rincez les brisures de riz une seule fois, pour leur laisser de l’amidon.
    en: Rinse the broken rice just once, to leave it some starch.
  - fr: Portez-les à ébullition dans l’eau avec le sel, puis cuisez 28 min à feu doux, en remuant souvent, jusqu’à ce que les grains éclatent.
    en: Bring it to the boil in the water with the salt, then cook for 28 min on low, stirring often, until the grains burst.
  - fr: Battez à la louche pour rendre la bouillie onctueuse, puis incorporez le lait concentré sucré, le sucre vanillé et la muscade.
    en: Beat with the ladle until smooth and thick, then stir in the condensed milk, vanilla sugar and nutmeg.
