title: {fr: Eghajira, en: Eghajira}
aliases: [aghajira, eghale]
summary:
  fr: Boisson épaisse de mil, de dattes et de fromage sec, celle des caravaniers et des fêtes touarègues.
  en: A thick drink of millet, dates and dried cheese, for caravan journeys and Tuareg feasts.
type: drink
servings: 4
minutes: 35
frequency: regional
occasions: [ceremony]
keeps: 0
art: {vessel: calabash, plating: pool, sauce: creamy tan, toppings: [date]}
ingredients:
  - 120 g millet_flour
  - 140 g dates | sèches, dénoyautées | dry, stoned
  - 50 g hard_cheese | très sec, à défaut de tchoukou | very dry, standing in for tchoukou
  - 900 ml water | fraîche | cool
steps:
  - fr: Passez la farine de mil 8 min à la poêle, à feu doux, pour lui ôter son goût de cru.
    en: Stir the millet flour in a pan over low heat for 8 min to take away its raw taste.
  - fr: Pilez le fromage, puis les dattes, en ajoutant la farine petit à petit jusqu’à obtenir une poudre homogène.
    en: Pound the cheese, then the dates, adding the flour bit by bit to make an even powder.
  - fr: Délayez dans l’eau, laissez gonfler 15 min et remuez encore avant de boire.
    en: Mix into the water, let it swell for 15 min and stir again before drinking.
