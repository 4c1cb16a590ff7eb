title: {fr: Gapal, en: Gapal}
aliases: [gappal]
summary:
  fr: Lait caillé, mil et dattes, le repas à boire des éleveurs peuls de Dori et de Djibo.
  en: Soured milk, millet and dates, the drinkable meal of Fulani herders around Dori and Djibo.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 50
frequency: regional
occasions: [iftar]
keeps: 1
art: {vessel: calabash, plating: pool, sauce: creamy cream, toppings: [date]}
ingredients:
  - 140 g millet_flour
  - 700 ml soured_milk
  - 12 dates
  - 1 tbsp baobab_fruit_powder
  - 0.5 tsp ground_ginger
  - 250 ml water
steps:
  - fr: Remuez la farine de mil 7 min dans une poêle à feu moyen pour lui ôter son goût de cru, puis laissez-la refroidir.
    en: Stir the millet flour in a pan over medium heat for 7 min to take away its rawness, then let it cool.
  - fr: Dénoyautez les dattes et pilez-les avec la farine, le gingembre et le pain de singe.
    en: Stone the dates and pound them with the flour, ginger and baobab fruit powder.
  - fr: Délayez avec l’eau, puis le lait caillé. Laissez gonfler 30 min au frais et remuez avant de boire.
    en: Thin with the water, then the soured milk. Let it swell in the fridge for 30 min and stir before drinking.
