title: {fr: Casse-croûte viande hachée-œuf, en: Mince and egg sandwich}
aliases: [sandwich complet algérien, كاسكروط لحم مرحي]
summary:
  fr: Viande hachée saisie sur la plaque avec un œuf et du fromage, le « complet » des snacks de quartier.
  en: Mince seared on the hotplate with an egg and cheese, the “complet” of neighbourhood snack bars.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
goes_with: [ma-frites]
art: {vessel: board, plating: pile, toppings: [sandwich, tomato, leaves light_green]}
ingredients:
  - 350 g minced_beef
  - 1 onion | haché fin | finely chopped
  - 1 tsp cumin
  - 4 egg
  - 4 processed_cheese
  - 1.5 baguette
  - 2 tsp harissa optional
  - 80 g lettuce
  - 0.5 tsp salt
steps:
  - fr: Assaisonnez le bœuf haché d’oignon, de cumin et de sel.
    en: Season the minced beef with the onion, cumin and salt.
  - fr: Écrasez-le sur une poêle très chaude et hachez-le à la spatule pendant 7 min, jusqu’à ce qu’il grille.
    en: Smash it onto a very hot pan and chop at it with a spatula for 7 min, until it chars.
  - fr: Cassez les œufs dessus, ajoutez le fromage et mélangez 2 min pour tout souder.
    en: Crack the eggs over it, add the cheese and stir for 2 min to bind everything.
  - fr: Ramassez la garniture avec la baguette ouverte, tapissée de harissa et de laitue.
    en: Scoop up the filling with the opened baguette, lined with harissa and lettuce.
