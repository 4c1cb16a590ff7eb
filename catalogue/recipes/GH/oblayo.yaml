title: {fr: Oblayo, en: Oblayo}
aliases: [oblayoo, hominy porridge]
summary:
  fr: Gros éclats de maïs blanc, tendres dans leur jus lacté, vendus le matin dans les quartiers ga.
  en: Big pieces of white maize, tender in their milky liquid, sold in the morning in Ga neighbourhoods.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 75
frequency: sometimes
keeps: 2
advance:
  hours: 8
  fr: Rincez le maïs concassé et laissez-le tremper jusqu’au matin.
  en: Rinse the samp and leave it to soak until morning.
art: {vessel: clay, plating: pool, base: porridge white, finish: sugar}
ingredients:
  - 220 g samp
  - 1.5 l water
  - 1 tbsp cornflour
  - 50 g sugar
  - 160 ml evaporated_milk
  - 1 pinch salt
steps:
  - fr: Cuisez le maïs égoutté 1 h dans l’eau avec le sel, à demi couvert, jusqu’à ce qu’il soit moelleux sous la dent.
    en: Cook the drained samp in the water with the salt for 1 h, half covered, until soft to the bite.
  - fr: Ajoutez la fécule de maïs délayée et laissez le jus se troubler et épaissir 4 min.
    en: Add the slaked cornflour and let the liquid cloud and thicken for 4 min.
  - fr: Servez grains et jus ensemble, adoucis de sucre et de lait concentré non sucré.
    en: Serve grains and liquid together, sweetened with the sugar and evaporated milk.
