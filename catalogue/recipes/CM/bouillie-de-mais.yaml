title: {fr: Bouillie de maïs à la citronnelle, en: Pap with lemongrass}
aliases: [bouillie, pap]
summary:
  fr: Bouillie lisse et acidulée de maïs fermenté, parfumée à la citronnelle, que l’on boit au gobelet le matin.
  en: A smooth, sourish porridge of fermented maize scented with lemongrass, drunk from a mug in the morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
occasions: [iftar]
keeps: 1
goes_with: [cm-beignets-de-mais, cm-beignets-koki, cm-accra-banana]
same_as: ci-coco-baca
art: {vessel: cup, plating: pool, base: porridge cream, toppings: [lime]}
ingredients:
  - 300 g fermented_maize_starch
  - 1.2 l water
  - 2 lemongrass
  - 70 g sugar
  - 1 lime
steps:
  - fr: Faites bouillir les trois quarts de l’eau 5 min avec la citronnelle nouée, puis retirez celle-ci.
    en: Boil three quarters of the water for 5 min with the knotted lemongrass, then take out the lemongrass.
  - fr: Délayez l’amidon de maïs fermenté dans l’eau froide restante et passez-le au tamis.
    en: Dissolve the fermented maize starch in the remaining cold water and sieve it.
  - fr: Versez en filet dans la casserole sans cesser de tourner. Cuisez 7 min à feu doux, jusqu’à ce que la bouillie brille.
    en: Trickle it into the pan, stirring all the time. Cook for 7 min over low heat, until the pap shines.
  - fr: Ajoutez le sucre et le jus du citron vert hors du feu.
    en: Add the sugar and the lime juice off the heat.
