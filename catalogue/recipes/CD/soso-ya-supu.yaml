title: {fr: Supu ya soso, en: Supu ya soso}
aliases: [poule en sauce tomate, soso]
summary:
  fr: Poule ferme bouillie, frite puis remise dans une sauce rouge au céleri, pour le repas familial du dimanche.
  en: A firm hen boiled, fried and returned to a red sauce with celery, for the Sunday family meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Supu ya soso, en: Supu ya soso}, alternatives: [cd-fufu-mais-manioc, cd-chikwangue]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red, toppings: [drumstick gold], finish: herbs}
ingredients:
  - 1.1 kg chicken | fermier, en morceaux | free-range, in pieces
  - 3 sprig celery
  - 3 clove garlic | écrasé | crushed
  - 2 bay_leaf
  - 1 onion
  - 1 tin tomato_paste
  - 0.5 tsp nutmeg
  - 3 tbsp vegetable_oil
  - 800 ml water
  - 300 g rice for_starch
  - salt
steps:
  - fr: Pochez le poulet 35 min dans l’eau salée avec le céleri, l’ail et le laurier, jusqu’à ce que son jus soit clair. Gardez le bouillon.
    en: Poach the chicken for 35 min in the salted water with the celery, garlic and bay leaves, until its juices run clear. Keep the broth.
  - fr: Séchez les morceaux, dorez-les 10 min dans l’huile et retirez-les.
    en: Dry the pieces, brown them in the oil for 10 min and take them out.
  - fr: Faites frire l’oignon haché, le concentré de tomate et la muscade 5 min, puis versez le bouillon. Remettez le poulet et cuisez 20 min.
    en: Fry the chopped onion, tomato purée and nutmeg for 5 min, then pour in the broth. Return the chicken and cook for 20 min.
  - fr: Pendant ce temps, laissez le riz absorber deux fois son volume d’eau salée, 18 min environ. Arrosez-le généreusement de sauce.
    en: Meanwhile, let the rice absorb twice its volume of salted water, about 18 min. Ladle plenty of sauce over it.
    for_starch: true
