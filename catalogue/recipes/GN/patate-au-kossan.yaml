title: {fr: Patate douce au lait caillé, en: Sweet potato with soured milk}
summary:
  fr: Patates bouillies écrasées dans le kossan, le lait caillé des éleveurs, avant de partir à l’école.
  en: Boiled sweet potatoes crushed into kossan, the herders’ soured milk, before setting off for school.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: regional
keeps: 0
art: {vessel: calabash, plating: beside, base: tubers yellow, sauce: creamy white, toppings: [], finish: syrup}
ingredients:
  - 800 g sweet_potato | petites | small
  - 500 ml soured_milk
  - 2 tbsp honey
steps:
  - fr: Serrez les patates douces lavées dans une marmite avec de l’eau à mi-hauteur et cuisez-les 25 min à couvert.
    en: Pack the washed sweet potatoes into a pot with water to half their height and cook, covered, for 25 min.
  - fr: Laissez-les tiédir 5 min, pelez-les et cassez-les dans des bols.
    en: Let them cool for 5 min, peel them and break into bowls.
  - fr: Recouvrez de lait caillé battu et d’un filet de miel.
    en: Cover with the beaten soured milk and a drizzle of honey.
