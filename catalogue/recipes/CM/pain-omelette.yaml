title: {fr: Pain-omelette, en: Bread and fried eggs}
aliases: [pain-œuf]
summary:
  fr: Des œufs battus avec tomate, oignon et céleri, frits et glissés dans du pain, à la maison comme à la cafétéria.
  en: Eggs beaten with tomato, onion and celery, fried and tucked into bread, at home as at the street cafeteria.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
same_as: ci-pain-omelette
art: {vessel: plate, plating: pile, toppings: [sandwich, tomato]}
ingredients:
  - 6 egg
  - 1 tomato
  - 0.5 onion
  - 1 sprig celery
  - 2 tbsp vegetable_oil
  - 300 g baguette
  - 0.5 tsp salt
steps:
  - fr: Taillez menu la tomate, l’oignon et le céleri dans un bol. Cassez-y les œufs, ajoutez le sel et battez.
    en: Cut the tomato, onion and celery small into a bowl. Crack in the eggs, add the salt and beat.
  - fr: Faites prendre 4 min dans l’huile chaude, dans une large poêle, puis retournez et laissez 2 min, jusqu’à ce que rien ne coule.
    en: Let it set for 4 min in the hot oil in a wide pan, then flip and leave for 2 min, until nothing runs.
  - fr: Découpez l’omelette en bandes et logez-les dans la baguette ouverte.
    en: Cut the omelette into strips and lay them in the opened baguette.
