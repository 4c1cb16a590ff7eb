title: {fr: Crêpes à la muscade, en: Ghanaian pancakes}
summary:
  fr: Crêpes un peu épaisses, tachetées de brun, roulées pour le petit-déjeuner du samedi.
  en: Slightly thick, brown-freckled pancakes, rolled up for Saturday breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: sometimes
keeps: 1
freezes: true
art: {vessel: plate, plating: pile, toppings: [roll gold], finish: sugar}
ingredients:
  - 180 g wheat_flour
  - 2 egg
  - 120 ml evaporated_milk
  - 220 ml water
  - 40 g sugar
  - 0.5 tsp nutmeg
  - 4 tsp vegetable_oil
  - 1 pinch salt
steps:
  - fr: Faites mousser les œufs et le sucre, ajoutez le lait concentré non sucré et l’eau, puis la farine, la muscade et le sel.
    en: Froth the eggs and sugar, add the evaporated milk and water, then the flour, nutmeg and salt.
  - fr: Graissez une poêle d’un peu d’huile et couvrez-en le fond d’une louche de pâte.
    en: Grease a pan with a little oil and cover its base with a ladle of batter.
  - fr: Cuisez 2 min à feu moyen, puis 1 min sur l’autre face, et roulez. Continuez jusqu’à épuisement de la pâte.
    en: Cook over medium heat for 2 min, flip for 1 min and roll up. Carry on until the batter runs out.
