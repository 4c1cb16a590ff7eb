title: {fr: Carne corada, en: Carne corada}
summary:
  fr: Porc au vinaigre cuit puis doré dans sa propre graisse avec des patates douces, pour les repas de fête.
  en: Vinegared pork cooked and then browned in its own fat with sweet potatoes, for festive meals.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
festive: true
frequency: sometimes
occasions: [christmas]
keeps: 3
art: {vessel: clay, plating: beside, base: tubers gold, toppings: [meat caramel, onion caramel]}
ingredients:
  - 700 g pork | échine, en gros cubes | shoulder, in large cubes
  - 4 tbsp vinegar
  - 5 clove garlic | écrasé | crushed
  - 2 bay_leaf
  - 2 bird_chilli optional
  - 900 g sweet_potato | pelées, en gros morceaux | peeled, in large pieces
  - 2 tbsp vegetable_oil
  - 1 onion | en rondelles | in rings
  - salt
steps:
  - fr: Faites macérer le porc 25 min avec le vinaigre, l’ail, le laurier, les piments et du sel.
    en: Steep the pork for 25 min with the vinegar, garlic, bay leaves, chillies and salt.
  - fr: Ajoutez de l’eau à mi-hauteur et cuisez 50 min à feu moyen, à demi couvert, jusqu’à évaporation.
    en: Add water to half cover and cook over medium heat for 50 min, partly covered, until it has evaporated.
  - fr: Pendant ce temps, précuisez les patates douces 12 min à l’eau.
    en: Meanwhile, parboil the sweet potatoes for 12 min.
  - fr: Ajoutez-les à la viande avec l’huile et l’oignon et faites rissoler 14 min, jusqu’à ce que tout soit roux.
    en: Add them to the meat with the oil and onion and fry for 14 min, until everything is russet.
