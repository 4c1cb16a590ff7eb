title: {fr: Feuilles de manioc à la libérienne, en: Liberian cassava leaf}
aliases: [gbassajama]
summary:
  fr: Feuilles longuement réduites avec plusieurs viandes, puis arrosées d’huile rouge, la « soupe » des Vai adoptée par tout le pays.
  en: Leaves cooked down with several meats, then finished with red oil, the Vai “soup” adopted by the whole country.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 95
frequency: everyday
keeps: 3
freezes: true
starch: {side: ng-white-rice, dish: {fr: Feuilles de manioc à la libérienne, en: Liberian cassava leaf}, alternatives: [sl-bulgur]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy dark_green red, toppings: [drumstick, meat]}
ingredients:
  - 650 g cassava_leaves | moulues | ground
  - 600 g chicken | en morceaux | in pieces
  - 300 g beef | en cubes | cubed
  - 80 g dried_fish | lavé, sans arêtes | washed and boned
  - 2 onion
  - 2 scotch_bonnet optional
  - 1 stock_cube
  - 7 tbsp palm_oil
  - 1.4 l water
  - 450 g parboiled_rice for_starch
  - salt
steps:
  - fr: Faites bouillir le bœuf et le poulet 20 min dans l’eau avec le cube.
    en: Boil the beef and chicken in the water with the stock cube for 20 min.
  - fr: Pilez les oignons et les piments dans les feuilles de manioc. Ajoutez-les avec le poisson séché et faites bouillir 50 min à découvert, presque à sec.
    en: Pound the onions and Scotch bonnets into the cassava leaves. Add with the dried fish and boil uncovered for 50 min, until almost dry.
  - fr: Pendant ce temps, cuisez le riz étuvé 22 min à couvert dans deux fois son volume d’eau salée.
    en: Meanwhile, cook the parboiled rice for 22 min, covered, in twice its volume of salted water.
    for_starch: true
  - fr: Versez l’huile de palme sur les feuilles, salez et laissez-les frire doucement 12 min.
    en: Pour the palm oil over the leaves, season and let them fry gently for 12 min.
