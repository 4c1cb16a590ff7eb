title: {fr: Dinde au porc, en: Turkey with pork}
aliases: [vorontsiloza sy henakisoa]
summary:
  fr: Dinde et porc confits dans la même cocotte, le repas de Noël et de la fête de l’Indépendance.
  en: Turkey and pork slowly glazed in one pot, the meal for Christmas and Independence Day.
type: main
meals: [lunch, dinner]
servings: 8
minutes: 150
festive: true
frequency: rare
occasions: [christmas, ceremony]
keeps: 3
freezes: true
goes_with: [mg-lasary-karaoty, mg-salady-voankazo]
starch: {side: mg-vary-fotsy, dish: {fr: Dinde au porc, en: Turkey with pork}, alternatives: [mg-vary-mena]}
art: {vessel: pot, plating: beside, base: rice, sauce: onion brown, toppings: [drumstick, meat caramel]}
ingredients:
  - 1.5 kg turkey | cuisses, en morceaux | legs, in pieces
  - 500 g pork_belly | en gros dés | in large dice
  - 3 onion
  - 8 clove garlic
  - 40 g ginger
  - 2 tomato
  - 1 tsp black_pepper
  - 680 g rice for_starch
  - salt
steps:
  - fr: Faites fondre la poitrine de porc 12 min dans une grande cocotte, puis dorez la dinde 12 min dans cette graisse.
    en: Render the pork belly in a large casserole for 12 min, then brown the turkey in its fat for 12 min.
  - fr: Ajoutez les oignons et les tomates coupés, l’ail et le gingembre pilés, le poivre, du sel et de l’eau à mi-hauteur. Couvrez et laissez mijoter 1 h 30.
    en: Add the cut onions and tomatoes, pounded garlic and ginger, black pepper, salt and water to come halfway. Cover and simmer for 1 h 30.
  - fr: Quand la dinde est cuite à cœur et se détache, découvrez et laissez réduire 20 min, jusqu’à entendre de nouveau grésiller.
    en: When the turkey is cooked through and falling apart, uncover and reduce for 20 min, until you hear it sizzle again.
  - fr: Pendant ce temps, cuisez une grande marmite de riz, 20 min à couvert sous une phalange d’eau, et servez-le arrosé du jus.
    en: Meanwhile, cook a big pot of the rice, covered, for 20 min with water a knuckle above it, and serve it moistened with the juices.
    for_starch: true
