title: {fr: Akoho sy voanio, en: Akoho sy voanio}
aliases: [poulet au coco malgache, Malagasy coconut chicken]
summary:
  fr: Poulet au lait de coco et au gingembre, le plat du dimanche sur la côte est.
  en: Chicken in coconut milk and ginger, the Sunday dish of the east coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
festive: true
frequency: sometimes
keeps: 3
freezes: true
goes_with: [mg-lasary-voatabia, mg-lasary-manga, mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Akoho sy voanio, en: Akoho sy voanio}, alternatives: [tz-wali-wa-nazi]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy gold, toppings: [drumstick, coconut]}
ingredients:
  - 1 kg chicken | découpé | jointed
  - 1 tin coconut_milk
  - 3 tomato
  - 2 onion
  - 3 clove garlic
  - 25 g ginger
  - 0.5 lemon
  - 1 tbsp vegetable_oil
  - 340 g rice for_starch
  - salt
steps:
  - fr: Frottez le poulet de citron et de sel, puis faites-le blondir 8 min dans l’huile.
    en: Rub the chicken with the lemon and salt, then brown it lightly in the oil for 8 min.
  - fr: Ajoutez les oignons émincés, l’ail et le gingembre pilés et les tomates en dés. Laissez-les se défaire 8 min.
    en: Add the sliced onions, pounded garlic and ginger and diced tomatoes. Let them break down for 8 min.
  - fr: Versez le lait de coco et laissez mijoter 30 min à découvert, jusqu’à ce que la sauce nappe et que le jus du poulet soit clair.
    en: Pour in the coconut milk and simmer uncovered for 30 min, until the sauce clings and the chicken juices run clear.
  - fr: Pendant ce temps, lavez le riz et cuisez-le 18 min dans une marmite fermée, avec une fois et demie son volume d’eau.
    en: Meanwhile, wash the rice and cook it for 18 min in a closed pot with one and a half times its volume of water.
    for_starch: true
