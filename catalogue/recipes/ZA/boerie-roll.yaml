title: {fr: Boerie roll, en: Boerewors roll}
summary:
  fr: Saucisse grillée et oignons fondus dans un petit pain, l’odeur des jours de rugby.
  en: Grilled sausage and soft onions in a roll, the smell of rugby days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: sometimes
keeps: 0
art: {vessel: board, plating: pile, toppings: [sandwich, sausage, onion caramel]}
ingredients:
  - 500 g boerewors
  - 4 bread_roll | longs | long
  - 3 onion
  - 1 tbsp vegetable_oil
  - 3 tbsp chutney
  - 4 tsp mustard
steps:
  - fr: Laissez les oignons en rondelles blondir 15 min dans l’huile, puis liez-les au chutney.
    en: Let the onion rings turn golden in the oil for 15 min, then bind them with the chutney.
  - fr: Pendant ce temps, cuisez la boerewors d’un seul tenant 14 min sur le gril, en la tournant à la pince, jusqu’à ce qu’elle soit cuite à cœur.
    en: Meanwhile, cook the boerewors in one piece on the grill for 14 min, turning it with tongs, until cooked through.
  - fr: Fendez les petits pains par le dessus et tiédissez-les 1 min.
    en: Slit the bread rolls along the top and warm them for 1 min.
  - fr: Logez-y des longueurs de saucisse, couvrez d’oignons et finissez d’un trait de moutarde.
    en: Lay in lengths of sausage, cover with onions and finish with a line of mustard.
