title: {fr: Brochettes de chèvre, en: Rwandan goat brochettes}
aliases: [burusheti, brochettes et ibirayi]
summary:
  fr: Chèvre laquée de tomate sur la braise, avec des demi-pommes de terre rôties, le repas de tous les cabarets.
  en: Goat basted with tomato over charcoal, with roasted potato halves, the meal of every Rwandan bar.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 1
goes_with: [ke-kachumbari]
art: {vessel: board, plating: pile, toppings: [skewer rust, potato, onion]}
ingredients:
  - 800 g goat | gigot désossé | boned leg
  - 2 onion
  - 3 tbsp tomato_paste
  - 2 sprig celery
  - 1 tbsp vinegar
  - 1 bird_chilli optional
  - 4 tbsp vegetable_oil
  - 1 kg potato
  - salt
steps:
  - fr: Précuisez les pommes de terre coupées en deux 15 min à l’eau salée.
    en: Parboil the halved potatoes for 15 min in salted water.
  - fr: Mixez le concentré de tomate, le céleri, le vinaigre, le piment, du sel, la moitié des oignons et la moitié de l’huile.
    en: Blend the tomato purée, celery, vinegar, chilli, salt, half the onions and half the oil.
  - fr: Enfilez la chèvre en petits cubes avec le reste d’oignon, et grillez-la nature 6 min.
    en: Thread the goat in small cubes with the remaining onion and grill it plain for 6 min.
  - fr: Badigeonnez de sauce et poursuivez 12 min, en tournant et en laquant plusieurs fois.
    en: Brush with the sauce and go on for 12 min, turning and basting several times.
  - fr: Pendant ce temps, faites dorer sur la grille les pommes de terre enduites du reste d’huile.
    en: Meanwhile, brown the potatoes on the grill, coated in the remaining oil.
