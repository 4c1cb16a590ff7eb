title: {fr: Tapalapa à l’œuf dur, en: Tapalapa with boiled egg}
summary:
  fr: Le pain dense garni d’œuf et de mayonnaise, que le boutiquier emballe dans du papier chaque matin.
  en: Dense bread filled with egg and mayonnaise, which the shopkeeper wraps in paper every morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
keeps: 0
goes_with: [sn-kinkeliba]
art: {vessel: board, plating: pile, toppings: [sandwich, egg]}
ingredients:
  - 4 egg
  - 1.5 baguette | tapalapa de préférence | tapalapa if possible
  - 3 tbsp mayonnaise
  - 2 pinch black_pepper
  - salt
steps:
  - fr: Comptez 10 min d’ébullition pour les œufs, puis plongez-les dans l’eau froide et ôtez la coquille.
    en: Boil the eggs for 10 min, then plunge them into cold water and take off the shells.
  - fr: Partagez les baguettes, ouvrez-les et couvrez la mie de mayonnaise.
    en: Divide the baguettes, open them and cover the crumb with the mayonnaise.
  - fr: Émincez un œuf dans chaque morceau, aplatissez-le du plat du couteau et assaisonnez de poivre et de sel.
    en: Slice an egg into each piece, flatten it with the side of the knife and season with the pepper and salt.
