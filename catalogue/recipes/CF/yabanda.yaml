title: {fr: Yabanda, en: Yabanda}
summary:
  fr: Koko et poisson fumé étuvés à sec dans l’huile rouge, un plat banda que l’on mange avec le mangbéré.
  en: Koko leaves and smoked fish dry-stewed in red oil, a Banda dish eaten with mangbéré cassava sticks.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
art: {vessel: clay, plating: beside, base: sticks, sauce: leafy dark_green red, toppings: [smoked_fish, onion]}
ingredients:
  - 180 g eru_leaves | émincées | shredded
  - 300 g smoked_catfish
  - 2 onion
  - 3 bird_chilli
  - 5 tbsp palm_oil
  - 200 ml water
  - 4 cassava_stick
  - salt
steps:
  - fr: Laissez le silure fumé 15 min dans de l’eau chaude, puis réduisez sa chair en miettes.
    en: Leave the smoked catfish in hot water for 15 min, then crumble its flesh.
  - fr: Écrasez légèrement les feuilles de koko au mortier avec les oignons et les piments pilés et du sel, pour les assouplir.
    en: Lightly bruise the eru leaves in a mortar with the pounded onions and chillies and salt, to soften them.
  - fr: Tassez feuilles et poisson dans une petite marmite, versez l’eau et l’huile de palme, et étuvez 20 min à couvert.
    en: Pack leaves and fish into a small pot, pour on the water and palm oil, and stew covered for 20 min.
  - fr: Remuez à découvert jusqu’à ce que tout grésille, puis servez avec les bâtons de manioc.
    en: Stir uncovered until it all sizzles, then serve with the cassava sticks.
