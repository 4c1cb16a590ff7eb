title: {fr: Œufs en sauce à la malgache, en: Malagasy eggs in sauce}
aliases: [atody saosy]
summary:
  fr: Œufs durs rissolés puis roulés dans la tomate, quand il n’y a pas eu le temps d’aller au marché.
  en: Boiled eggs blistered and rolled in tomato, for when there was no time to go to market.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
goes_with: [mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Œufs en sauce à la malgache, en: Malagasy eggs in sauce}, alternatives: [mg-vary-sosoa]}
art: {vessel: clay, plating: beside, base: rice, sauce: onion red, toppings: [egg]}
ingredients:
  - 6 egg
  - 4 tomato
  - 2 onion
  - 2 clove garlic
  - 0.5 tsp curry_powder
  - 2 tbsp vegetable_oil
  - 300 g rice for_starch
  - salt
steps:
  - fr: Faites durcir les œufs 9 min et écalez-les sous le robinet.
    en: Hard-boil the eggs for 9 min and shell them under the tap.
  - fr: Pendant ce temps, mettez le riz à cuire à couvert dans une fois et demie son volume d’eau ; il lui faut 15 min à feu doux.
    en: Meanwhile, put the rice on, covered, in one and a half times its volume of water; it needs 15 min over low heat.
    for_starch: true
  - fr: Faites cloquer les œufs essuyés 2 min dans l’huile avec le curry et sortez-les. Mettez à leur place les oignons, l’ail et les tomates hachés, et laissez cuire 8 min.
    en: Pat the eggs dry, blister them in the oil with the curry powder for 2 min and take them out. Put in the chopped onions, garlic and tomatoes, and cook for 8 min.
  - fr: Salez et couchez les œufs coupés en deux dans la sauce.
    en: Season and nestle the halved eggs in the sauce.
