title: {fr: Charkasseya, en: Sharkaseya}
aliases: [poulet à la circassienne, شركسية]
summary:
  fr: Poulet poché et riz sous une sauce blanche aux noix, le plat de réception des vieilles familles.
  en: Poached chicken and rice under a white walnut sauce, the dinner-party dish of old families.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 85
festive: true
frequency: rare
keeps: 1
art: {vessel: clay, plating: beside, base: rice, sauce: creamy beige red, toppings: [meat cream], finish: spice}
ingredients:
  - 1.4 kg chicken
  - 1 onion
  - 180 g walnuts
  - 4 slice sliced_bread | sans croûte | crusts removed
  - 200 ml milk
  - 4 clove garlic
  - 2 tbsp ghee
  - 2 tsp paprika
  - 420 g short_grain_rice
  - salt
steps:
  - fr: Immergez le poulet et l’oignon dans de l’eau salée et pochez 50 min, jusqu’à cuisson complète. Détaillez la chair en lanières.
    en: Submerge the chicken and onion in salted water and poach for 50 min, until fully cooked. Pull the meat into strips.
  - fr: Cuisez le riz 18 min à couvert dans une fois et demie son volume de ce bouillon.
    en: Cook the rice, covered, for 18 min in one and a half times its volume of this broth.
  - fr: Pendant ce temps, mixez les noix, le pain de mie, le lait et l’ail. Chauffez 8 min en ajoutant du bouillon jusqu’à obtenir une sauce nappante.
    en: Meanwhile, blend the walnuts, bread, milk and garlic. Heat for 8 min, adding broth until it is a coating sauce.
  - fr: Disposez le poulet sur le riz, nappez et zébrez du ghee fondu avec le paprika.
    en: Lay the chicken on the rice, cover with sauce and streak with the ghee melted with the paprika.
