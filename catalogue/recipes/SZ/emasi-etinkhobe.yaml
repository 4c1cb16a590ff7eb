title: {fr: Emasi etinkhobe, en: Emasi etinkhobe}
aliases: [emasi etinkhobe temmbila]
summary:
  fr: Maïs broyé, cuit et refroidi, mêlé de lait caillé, le repas des journées chaudes.
  en: Ground maize, cooked and cooled, mixed with soured milk, the meal for hot days.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 1
art: {vessel: calabash, plating: pool, base: porridge white}
ingredients:
  - 280 g maize_grits | à défaut de grains bouillis et broyés | in place of boiled, ground kernels
  - 800 ml water
  - 0.5 tsp salt
  - 900 ml soured_milk | emasi | emasi
steps:
  - fr: Cuisez la semoule de maïs 25 min à couvert dans l’eau avec le sel, jusqu’à ce qu’elle ait tout bu et reste en grains.
    en: Cook the maize grits in the water with the salt for 25 min under a lid, until they have absorbed it all and are still grainy.
  - fr: Éparpillez-la sur un plateau et laissez-la refroidir 20 min, sinon elle ferait trancher le lait.
    en: Scatter them over a tray and leave to cool for 20 min, or they would split the milk.
  - fr: Battez le lait caillé, mêlez-y le maïs et mangez aussitôt.
    en: Beat the soured milk, mix in the maize and eat straight away.
