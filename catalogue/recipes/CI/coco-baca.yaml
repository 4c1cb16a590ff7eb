title: {fr: Coco baca, en: Coco baca}
aliases: [koko baka, bouillie de maïs]
summary:
  fr: Bouillie lisse et aigrelette de maïs fermenté au gingembre, bue au réveil ou à la rupture du jeûne.
  en: A smooth, sourish porridge of fermented maize and ginger, drunk on waking or to break a fast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
occasions: [iftar]
keeps: 1
goes_with: [ci-gbofloto, ci-tratra]
art: {vessel: cup, plating: pool, base: porridge cream}
ingredients:
  - 300 g fermented_maize_starch
  - 1.1 l water
  - 25 g ginger
  - 60 g sugar
steps:
  - fr: Pilez le gingembre, mouillez-le d’un quart de l’eau et filtrez. Délayez l’amidon de maïs fermenté dans ce jus.
    en: Pound the ginger, wet it with a quarter of the water and strain. Dissolve the fermented maize starch in this juice.
  - fr: Portez le reste de l’eau à ébullition et versez-y le mélange en filet, sans cesser de tourner.
    en: Bring the rest of the water to the boil and trickle in the mixture, stirring all the while.
  - fr: Cuisez 8 min à feu doux, jusqu’à ce que la bouillie brille. Ajoutez le sucre et servez en gobelets.
    en: Cook on low for 8 min, until the porridge shines. Add the sugar and serve in mugs.
