title: {fr: Chawarma dakarois, en: Dakar shawarma}
summary:
  fr: Héritage libanais devenu le casse-croûte du soir à Dakar, roulé avec ses frites à l’intérieur.
  en: A Lebanese legacy turned Dakar’s evening takeaway, rolled up with its chips inside.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 0
art: {vessel: board, plating: pile, sauce: creamy cream, toppings: [roll beige, tomato, chips]}
ingredients:
  - 450 g beef_steak | en fines lanières | in thin strips
  - 2 clove garlic | râpé | grated
  - 2 tsp baharat
  - 1 lemon
  - 2 potato | en allumettes | in matchsticks
  - 4 tbsp vegetable_oil
  - 3 tbsp tahini
  - 4 pita | grands et fins | large and thin
  - 2 tomato | en lamelles | sliced
  - 1 onion | émincé | sliced
  - salt
steps:
  - fr: Assaisonnez le bœuf d’ail, de baharat, de sel et de la moitié du jus du citron.
    en: Season the steak with the garlic, baharat, salt and half the lemon juice.
  - fr: Rissolez les pommes de terre 12 min dans l’huile à feu vif. Sortez-les et saisissez la viande 4 min dans la même poêle.
    en: Fry the potatoes in the oil over high heat for 12 min. Lift them out and sear the meat in the same pan for 4 min.
  - fr: Détendez le tahini avec le reste de citron et assez d’eau pour qu’il coule.
    en: Loosen the tahini with the remaining lemon and enough water to make it pour.
  - fr: Garnissez les pitas de viande, de frites, de tomate, d’oignon et de sauce. Roulez serré et chauffez 1 min à la poêle.
    en: Fill the pitas with meat, chips, tomato, onion and sauce. Roll tightly and warm in the pan for 1 min.
