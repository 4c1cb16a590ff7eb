title: {fr: Petit déjeuner à la ferme, en: Farm breakfast}
aliases: [plaasontbyt, boere-ontbyt]
summary:
  fr: Boerewors, œufs et tomates dans la même poêle, avant une longue journée au grand air.
  en: Boerewors, eggs and tomatoes from one pan, the start of a long day outdoors.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: sometimes
keeps: 0
art: {vessel: skillet, plating: pile, toppings: [poached_egg, sausage, tomato, mushroom]}
ingredients:
  - 300 g boerewors | fine | thin
  - 4 egg
  - 2 tomato
  - 150 g mushroom
  - 4 slice sliced_bread
  - black_pepper
steps:
  - fr: Cuisez la boerewors 10 min dans une grande poêle en fonte, en la retournant, jusqu’à ce qu’elle soit cuite à cœur, et poussez-la sur le côté.
    en: Cook the boerewors in a large iron pan for 10 min, turning it, until cooked through, and push it to one side.
  - fr: Dans sa graisse, dorez 5 min les champignons et les tomates coupés en deux.
    en: In its fat, brown the halved mushrooms and tomatoes for 5 min.
  - fr: Cassez les œufs dans les vides et laissez cuire à couvert 3 min, jusqu’à ce que le blanc soit pris.
    en: Break the eggs into the gaps and cook, covered, for 3 min, until the whites are set.
  - fr: Donnez un tour de poivre et servez avec le pain de mie grillé.
    en: Grind black pepper over and serve with the toasted bread.
