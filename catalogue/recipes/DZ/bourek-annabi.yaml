title: {fr: Bourek annabi, en: Annaba bourek}
aliases: [brik annabi, بوراك عنابي]
summary:
  fr: Le gros bourek d’Annaba, à la pomme de terre, à la viande et à l’œuf entier, qui tient lieu de dîner.
  en: Annaba’s outsize bourek of potato, meat and a whole egg, which does for supper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: regional
occasions: [iftar]
keeps: 0
goes_with: [dz-cherbet]
art: {vessel: plate, plating: pile, toppings: [pancake caramel, lime yellow, olive green]}
ingredients:
  - 8 brick_pastry
  - 4 potato | en dés | diced
  - 200 g minced_beef
  - 1 onion | haché | chopped
  - 4 egg
  - 4 processed_cheese
  - 12 green_olives optional | en rondelles | sliced
  - 2 tsp harissa optional
  - 400 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Faites bouillir les pommes de terre 12 min et écrasez-les avec le fromage, la harissa et du sel.
    en: Boil the potatoes for 12 min and mash with the cheese, harissa and salt.
  - fr: Pendant ce temps, rissolez le bœuf haché et l’oignon 10 min, puis ajoutez les olives.
    en: Meanwhile, brown the minced beef and onion for 10 min, then add the olives.
  - fr: Sur des feuilles de brick doublées, formez un anneau de purée et de viande, cassez un œuf au milieu et pliez en carré.
    en: On doubled sheets of brick pastry, make a ring of mash and meat, crack an egg in the middle and fold into a square.
  - fr: Glissez aussitôt dans l’huile à 170 °C et comptez 3 min par face et par fournée, en arrosant pour que l’œuf prenne.
    en: Slide at once into the oil at 170 °C and allow 3 min a side per batch, basting so that the egg sets.
