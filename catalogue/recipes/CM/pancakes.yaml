title: {fr: Crêpes camerounaises, en: Cameroonian pancakes}
summary:
  fr: Crêpes un peu épaisses à la muscade et au zeste, aux bords frits, pour les petits-déjeuners du week-end.
  en: Thickish crêpes with nutmeg, zest and fried edges, for weekend breakfasts.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 45
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: plate, plating: pile, toppings: [round_pancake gold], finish: sugar}
ingredients:
  - 300 g wheat_flour
  - 3 egg
  - 550 ml milk
  - 60 g sugar
  - 0.5 tsp nutmeg
  - 1 lime | pour le zeste | for the zest
  - 3 tbsp vegetable_oil
steps:
  - fr: Faites mousser les œufs avec le sucre, la muscade et le zeste du citron vert.
    en: Whisk the eggs to a froth with the sugar, nutmeg and lime zest.
  - fr: Ajoutez tour à tour la farine et le lait, puis laissez reposer 10 min.
    en: Add the flour and milk by turns, then rest the batter for 10 min.
  - fr: Chauffez un filet d’huile dans une poêle à feu moyen, étalez une louche de pâte et cuisez 2 min, jusqu’à ce que le dessous soit marbré de brun. Retournez et cuisez encore 1 min.
    en: Heat a trickle of oil in a frying pan over medium heat, spread a ladle of batter and cook for 2 min, until marbled brown underneath. Flip and cook for 1 min more.
  - fr: Pliez en quatre et continuez jusqu’à épuisement de la pâte.
    en: Fold into quarters and carry on until the batter is used up.
