title: {fr: Bolo de mancarra, en: Bolo de mancarra}
summary:
  fr: Gâteau moelleux aux arachides grillées, servi au goûter et aux fêtes de famille.
  en: A soft roasted peanut cake, served in the afternoon and at family parties.
type: dessert
servings: 10
minutes: 65
frequency: sometimes
occasions: [ceremony]
keeps: 4
freezes: true
art: {vessel: plate, plating: pool, base: cake tan, toppings: [peanut]}
ingredients:
  - 180 g roasted_peanuts | sans sel | unsalted
  - 100 g butter | mou | soft
  - 180 g sugar
  - 4 egg
  - 120 ml milk
  - 200 g wheat_flour
  - 2 tsp baking_powder
steps:
  - fr: Broyez les arachides, sauf une poignée. Chauffez le four à 180 °C et chemisez un moule.
    en: Grind the peanuts, keeping back a handful. Heat the oven to 180 °C and line a tin.
  - fr: Travaillez le beurre avec le sucre et les jaunes d’œufs, puis ajoutez le lait, la farine, la levure chimique et la poudre d’arachide.
    en: Work the butter with the sugar and egg yolks, then add the milk, flour, baking powder and ground peanuts.
  - fr: Incorporez les blancs montés en neige, versez dans le moule et semez les arachides entières.
    en: Fold in the stiffly whisked whites, pour into the tin and scatter on the whole peanuts.
  - fr: Cuisez 38 min, jusqu’à ce que le centre soit élastique.
    en: Bake for 38 min, until the centre is springy.
