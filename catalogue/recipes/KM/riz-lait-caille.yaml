title: {fr: "Riz, viande et lait caillé", en: Rice with beef and soured milk}
aliases: [maele na dziwa]
summary:
  fr: Bœuf bouilli, riz blanc et lait caillé sucré, servis ensemble aux repas de mariage de la Grande Comore.
  en: Boiled beef, white rice and sweetened soured milk, served together at wedding meals on Grande Comore.
type: main
meals: [lunch]
servings: 4
minutes: 115
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 1
goes_with: [km-poutou]
art: {vessel: clay, plating: beside, base: rice, sauce: creamy white, toppings: [meat]}
ingredients:
  - 800 g beef_on_bone | en gros morceaux | in large pieces
  - 2 onion | émincés | sliced
  - 0.5 tsp black_pepper
  - 700 ml water
  - 340 g rice
  - 600 ml soured_milk
  - 3 tbsp sugar optional
  - salt
steps:
  - fr: Mettez le bœuf, les oignons, le poivre, du sel et l’eau dans une marmite. Couvrez et laissez frémir 1 h 30.
    en: Put the beef, onions, pepper, salt and water in a pot. Cover and simmer for 1 h 30.
  - fr: Découvrez et faites réduire 15 min, en arrosant la viande, jusqu’à ce qu’il ne reste qu’un jus gras.
    en: Uncover and reduce for 15 min, basting the meat, until only a rich juice is left.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert dans deux fois son volume d’eau et dressez-le en dôme.
    en: Meanwhile, cook the rice, covered, for 18 min in twice its volume of water and mound it up.
  - fr: Mangez d’abord une part du riz avec la viande, puis le reste arrosé de lait caillé battu avec le sucre.
    en: Eat some of the rice with the meat first, then the rest drenched in the soured milk, beaten with the sugar.
