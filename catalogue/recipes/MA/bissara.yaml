title: {fr: Bissara, en: Bissara}
aliases: [bessara, baysar, soupe de fèves, بيصارة, بصارة]
summary:
  fr: Purée fluide de fèves sèches, arrosée d’huile d’olive et de cumin, qui réchauffe les matins du Nord.
  en: A loose purée of dried broad beans with olive oil and cumin that warms northern mornings.
type: soup
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 3
freezes: true
goes_with: [ma-the-menthe]
starch: {side: ma-pain-rond, dish: {fr: Bissara, en: Bissara}, alternatives: [dz-baguette]}
advance:
  hours: 8
  fr: Mettez les fèves sèches à tremper dans un grand saladier d’eau.
  en: Put the dried broad beans to soak in a large bowl of water.
art: {vessel: clay, plating: pool, sauce: creamy beige gold, toppings: [], finish: spice}
ingredients:
  - 280 g dried_broad_beans | décortiquées | skinned and split
  - 4 clove garlic
  - 2 tsp cumin
  - 1 tsp paprika
  - 2 pinch chilli_powder optional
  - 4 tbsp olive_oil
  - 1.3 l water
  - 250 g round_bread for_starch
  - salt
steps:
  - fr: Rincez les fèves et faites-les bouillir vivement 10 min dans l’eau, en écumant.
    en: Rinse the beans and boil them hard in the water for 10 min, skimming.
  - fr: Ajoutez l’ail et un quart de l’huile, couvrez à demi et cuisez 40 min à feu doux, jusqu’à ce qu’elles se défassent.
    en: Add the garlic and a quarter of the oil, half cover and cook gently for 40 min, until they collapse.
  - fr: Mixez avec du sel et la moitié du cumin. Allongez d’eau chaude s’il le faut pour que la purée coule de la louche, et redonnez 3 min de feu.
    en: Blend with salt and half the cumin. Thin with hot water if needed so that it pours from the ladle, and heat for 3 min.
  - fr: Dans chaque bol, versez un filet de l’huile restante et poudrez de cumin, de paprika et de piment.
    en: Trickle the remaining oil into each bowl and dust with cumin, paprika and chilli powder.
  - fr: Servez avec le pain, à tremper.
    en: Serve with the bread, for dipping.
    for_starch: true
