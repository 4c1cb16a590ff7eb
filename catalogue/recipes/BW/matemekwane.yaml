title: {fr: Matemekwane et ragoût de bœuf, en: Matemekwane with beef stew}
aliases: [madombi, matlebekwane]
summary:
  fr: Boules de pâte levée gonflées à la vapeur d’un ragoût, le déjeuner des dimanches d’hiver.
  en: Yeast dumplings puffed in the steam of a stew, lunch on winter Sundays.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 125
festive: true
art: {vessel: pot, plating: pool, sauce: chunky brown, toppings: [bun white, meat, carrot]}
ingredients:
  - 550 g beef | en cubes | cubed
  - 1 onion | haché | chopped
  - 1 tbsp vegetable_oil
  - 1 l water
  - 320 g wheat_flour
  - 1.5 tsp dried_yeast
  - 2 tsp sugar
  - 3 carrot | en rondelles | sliced
  - 2 tomato | hachées | chopped
  - salt
steps:
  - fr: Faites revenir le bœuf et l’oignon 10 min dans l’huile, salez, ajoutez les quatre cinquièmes de l’eau et couvrez 1 h 10.
    en: Fry the beef and onion in the oil for 10 min, season, add four fifths of the water and cover for 1 h 10.
  - fr: Pendant ce temps, pétrissez la farine, la levure, le sucre, du sel et l’eau restante, et laissez lever 1 h.
    en: Meanwhile, knead the flour, yeast, sugar, salt and remaining water, and leave to rise for 1 h.
  - fr: Mettez les carottes et les tomates dans la marmite, puis des boules de pâte bien espacées sur la viande.
    en: Put the carrots and tomatoes in the pot, then balls of dough, well apart, on the meat.
  - fr: Fermez et cuisez 30 min à feu doux sans regarder, sinon elles retombent.
    en: Close and cook over low heat for 30 min without peeking, or they will sink.
