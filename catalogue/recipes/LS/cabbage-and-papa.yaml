title: {fr: Chou aux carottes et papa, en: Cabbage and carrots with papa}
summary:
  fr: Le moroho de l’hiver, quand il ne reste au jardin que des choux.
  en: The winter moroho, for when only cabbages are left in the garden.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 3
same_as: bw-cabbage-and-phaletshe
starch: {side: za-stywe-pap, dish: {fr: Chou aux carottes, en: Cabbage and carrots}, alternatives: [ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball white, sauce: leafy light_green, toppings: [carrot]}
ingredients:
  - 750 g cabbage
  - 3 carrot
  - 3 tbsp vegetable_oil
  - 1 vegetable_stock_cube
  - 360 g maize_flour for_starch
  - salt
steps:
  - fr: Taillez le chou en cheveux et râpez les carottes. Tassez-les dans une marmite avec l’huile, le cube émietté et un fond d’eau, et couvrez 12 min.
    en: Cut the cabbage hair-thin and grate the carrots. Pack them into a pot with the oil, crumbled stock cube and a splash of water, and cover for 12 min.
  - fr: Pendant ce temps, montez une papa bien raide avec la farine de maïs et une fois et demie son volume d’eau bouillante, 22 min à petit feu.
    en: Meanwhile, work up a really stiff papa from the maize flour and one and a half times its volume of boiling water, 22 min on a low flame.
    for_starch: true
  - fr: Découvrez les légumes, salez et faites-les revenir 6 min, jusqu’à ce qu’ils luisent.
    en: Uncover the vegetables, season and fry them for 6 min, until they glisten.
