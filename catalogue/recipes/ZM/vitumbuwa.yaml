title: {fr: Vitumbuwa, en: Vitumbuwa}
aliases: [ifitumbuwa, fritters]
summary:
  fr: Beignets ronds à la cuillère, vendus dans des seaux aux arrêts de bus dès le matin.
  en: Round drop fritters, sold from buckets at bus stops from early morning.
type: snack
meals: [breakfast]
servings: 6
minutes: 35
frequency: everyday
keeps: 1
same_as: mw-mandasi
art: {vessel: enamel, plating: pile, toppings: [fritter caramel]}
ingredients:
  - 320 g wheat_flour
  - 70 g sugar
  - 1 sachet baking_powder
  - 1 egg
  - 230 ml water
  - 600 ml vegetable_oil for_frying
steps:
  - fr: Tournez la farine, le sucre, la levure chimique, l’œuf et l’eau en une pâte qui se détache lentement de la cuillère.
    en: Stir the flour, sugar, baking powder, egg and water to a batter that drops slowly from the spoon.
  - fr: Chauffez l’huile à 165 °C, trempez-y la cuillère, puis faites-y glisser des boules de pâte.
    en: Heat the oil to 165 °C, dip the spoon in it, then slide in balls of batter.
  - fr: Laissez-les brunir 6 min par fournée en les faisant rouler ; une pique doit en ressortir propre.
    en: Let them brown for 6 min per batch, rolling them over; a skewer should come out clean.
