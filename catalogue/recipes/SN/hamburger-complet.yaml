title: {fr: Hamburger complet, en: Dakar burger with the lot}
summary:
  fr: Steak haché, œuf et frites dans le même pain, comme dans les fast-foods de Dakar le samedi soir.
  en: Patty, egg and chips all in one bun, as in Dakar’s snack bars on a Saturday night.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 0
art: {vessel: board, plating: pile, sauce: smooth red, toppings: [bun, chips, tomato]}
ingredients:
  - 2 potato | en frites fines | in thin chips
  - 3 tbsp vegetable_oil
  - 400 g minced_beef
  - 2 clove garlic | écrasé | crushed
  - 0.5 tsp black_pepper
  - 1 onion | en rondelles | in rings
  - 4 egg
  - 4 bread_roll
  - 2 tbsp mayonnaise
  - 2 tbsp ketchup
  - 0.75 tsp salt
steps:
  - fr: Faites dorer les pommes de terre 14 min à la poêle dans l’huile, en les retournant souvent.
    en: Shallow-fry the potatoes in the oil for 14 min, turning often, until golden.
  - fr: Pendant ce temps, mêlez le bœuf haché, l’ail, le poivre et du sel. Aplatissez en galettes minces et cuisez-les 4 min par face à feu moyen-vif dans une autre poêle, avec l’oignon, jusqu’à ce qu’elles ne soient plus roses à cœur.
    en: Meanwhile, mix the minced beef, garlic, pepper and salt. Flatten into thin patties and cook in another pan with the onion over medium-high heat for 4 min a side, until no longer pink inside.
  - fr: Cuisez les œufs 3 min dans le gras de la viande, jaune crevé.
    en: Fry the eggs in the meat fat for 3 min, yolks broken.
  - fr: Tartinez les petits pains de mayonnaise et de ketchup, empilez viande, oignon, œuf et frites, et pressez bien.
    en: Spread the rolls with mayonnaise and ketchup, stack in the meat, onion, egg and chips, and press down well.
