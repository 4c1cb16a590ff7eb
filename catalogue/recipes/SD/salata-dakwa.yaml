title: {fr: Salatat dakwa, en: Salatat dakwa}
aliases: [tomates à la pâte d’arachide, سلطة دكوة]
summary:
  fr: Tomates et oignon dans une sauce d’arachide au citron vert, le déjeuner sans feu des jours torrides.
  en: Tomatoes and onion in a peanut and lime dressing, the no-cook lunch of scorching days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
starch: {side: et-dabo, dish: {fr: Salatat dakwa, en: Salatat dakwa}, alternatives: [eg-pain-baladi]}
art: {vessel: bowl, plating: pool, sauce: creamy tan, toppings: [tomato, onion, chilli green]}
ingredients:
  - 6 tomato
  - 1 red_onion
  - 1 green_chilli optional
  - 6 tbsp peanut_paste
  - 2 lime
  - 1 tbsp sesame_oil | non grillé | untoasted
  - 5 bread_roll for_starch
  - salt
steps:
  - fr: Travaillez la pâte d’arachide avec le jus des citrons verts, du sel et un peu d’eau tiède, jusqu’à ce qu’elle nappe.
    en: Work the peanut butter with the lime juice, salt and a little warm water, until it coats the spoon.
  - fr: Coupez les tomates, l’oignon rouge et le piment en petits dés directement au-dessus du bol.
    en: Dice the tomatoes, red onion and chilli directly over the bowl.
  - fr: Mélangez et arrosez d’huile de sésame.
    en: Toss, then trickle on the sesame oil.
  - fr: Mangez sans tarder avec les petits pains.
    en: Eat promptly with the bread rolls.
    for_starch: true
