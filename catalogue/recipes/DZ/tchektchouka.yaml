title: {fr: Tchektchouka aux oignons, en: Onion tchektchouka}
aliases: [tchoutchouka, tchektchouka bsal, تشكتشوكة, شكشوكة]
summary:
  fr: Fondue douce d’oignons et de tomates brouillée aux œufs, vite faite les soirs de chaleur.
  en: A sweet tangle of onions and tomatoes scrambled with eggs, quickly made on hot evenings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 0
starch: {side: dz-baguette, dish: {fr: Tchektchouka aux oignons, en: Onion tchektchouka}, alternatives: [dz-kesra-nature, ma-pain-rond]}
art: {vessel: skillet, plating: pool, sauce: onion orange, toppings: [poached_egg, tomato]}
ingredients:
  - 5 onion | finement émincés | thinly sliced
  - 4 tomato | concassées | chopped
  - 4 egg
  - 2 tbsp olive_oil
  - 1 tsp paprika
  - 1 bay_leaf
  - 300 g baguette for_starch
  - salt
steps:
  - fr: Faites fondre les oignons 10 min à feu moyen dans l’huile, avec le laurier et du sel, sous un couvercle.
    en: Soften the onions in the oil over medium heat for 10 min, with the bay leaf and salt, under a lid.
  - fr: Découvrez, ajoutez tomates et paprika et montez le feu 10 min pour chasser l’eau.
    en: Uncover, add the tomatoes and paprika and raise the heat for 10 min to drive off the water.
  - fr: Cassez les œufs dans la poêle, crevez les jaunes et remuez à peine pendant 3 min.
    en: Break the eggs into the pan, burst the yolks and barely stir for 3 min.
  - fr: Retirez le laurier et servez dans la poêle.
    en: Remove the bay leaf and serve in the pan.
  - fr: Coupez la baguette en morceaux à tremper.
    en: Cut the baguette into pieces for dipping.
    for_starch: true
