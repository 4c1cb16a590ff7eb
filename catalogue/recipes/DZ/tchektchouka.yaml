title: {fr: Tchektchouka aux oignons, en: Onion tchektchouka}
aliases: [tchoutchouka, tchektchouka bsal]
summary:
  fr: Fondue douce d’oignons et de tomates brouillée aux œufs, vite faite les soirs de chaleur.
  en: A sweet tangle of onions and tomatoes scrambled with eggs, quickly made on hot evenings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
art: {vessel: skillet, plating: pool, sauce: onion orange, toppings: [poached_egg, tomato]}
ingredients:
  - 5 onion | finement émincés | thinly sliced
  - 4 tomato | concassées | chopped
  - 4 egg
  - 2 tbsp olive_oil
  - 1 tsp paprika
  - 1 bay_leaf
  - 300 g baguette
  - salt
steps:
  - fr: Faites fondre les oignons 10 min à feu moyen dans l’huile, avec le laurier et du sel, sous un couvercle.
    en: Soften the onions in the oil over medium heat for 10 min, with the bay leaf and salt, under a lid.
  - fr: Découvrez, ajoutez tomates et paprika et montez le feu 10 min pour chasser l’eau.
    en: Uncover, add the tomatoes and paprika and raise the heat for 10 min to drive off the water.
  - fr: Cassez les œufs dans la poêle, crevez les jaunes et remuez à peine pendant 3 min.
    en: Break the eggs into the pan, burst the yolks and barely stir for 3 min.
  - fr: Retirez le laurier et mangez à même la poêle avec la baguette.
    en: Remove the bay leaf and eat from the pan with the baguette.
