title: {fr: Salade d’oranges aux olives noires, en: Orange and black olive salad}
aliases: [سلطة البرتقال بالزيتون]
summary:
  fr: Oranges, olives ridées, ail et paprika, une entrée d’hiver des tables juives d’Essaouira et de Marrakech.
  en: Oranges, wrinkled olives, garlic and paprika, a winter starter from the Jewish tables of Essaouira and Marrakech.
type: starter
servings: 4
minutes: 15
frequency: regional
keeps: 0
art: {vessel: plate, plating: pile, toppings: [orange, olive black], finish: spice}
ingredients:
  - 4 orange
  - 90 g black_olives | dénoyautées | pitted
  - 1 clove garlic
  - 1 tsp paprika
  - 0.5 tsp cumin
  - 1 tbsp olive_oil
steps:
  - fr: Pelez les oranges à vif au-dessus d’un saladier et détaillez-les en morceaux.
    en: Cut the peel and pith from the oranges over a bowl and chop them into chunks.
  - fr: Pilez l’ail avec le paprika et le cumin, puis délayez avec l’huile et le jus recueilli.
    en: Pound the garlic with the paprika and cumin, then thin with the oil and the juice you caught.
  - fr: Retournez doucement les oranges et les olives dans cette sauce et servez frais.
    en: Turn the oranges and olives gently in this dressing and serve cool.
