title: {fr: Œufs rôtis, en: Soy-roasted eggs}
aliases: [dizef roti]
summary:
  fr: Œufs durs laqués au soja et à la badiane, coupés en quartiers à l’apéritif.
  en: Hard-boiled eggs lacquered with soy and star anise, quartered to go with drinks.
type: starter
servings: 6
minutes: 40
frequency: sometimes
keeps: 3
art: {vessel: plate, plating: pile, toppings: [egg brown], finish: herbs}
ingredients:
  - 6 egg
  - 5 tbsp soy_sauce
  - 2 tbsp brown_sugar
  - 2 star_anise
  - 3 slice ginger
  - 200 ml water
steps:
  - fr: Faites cuire les œufs 8 min, refroidissez-les et écalez-les sans abîmer le blanc.
    en: Boil the eggs for 8 min, cool and shell them without nicking the whites.
  - fr: Portez à frémissement la sauce soja, le sucre roux, la badiane, le gingembre et l’eau dans une petite casserole.
    en: Bring the soy sauce, brown sugar, star anise, ginger and water to a simmer in a small pan.
  - fr: Roulez-y les œufs 20 min, jusqu’à ce qu’ils soient acajou, puis coupez-les.
    en: Roll the eggs in it for 20 min, until mahogany, then cut them up.
