title: {fr: Riz sauce d’arachide, en: Groundnut soup and rice}
aliases: [sauce d’arachide camerounaise, mfiang owondo, granut soup]
summary:
  fr: Sauce claire d’arachides à peine grillées et de maquereau frit, le déjeuner des « tourne-dos » de Yaoundé.
  en: A pale sauce of barely toasted peanuts with fried mackerel, lunch at Yaoundé’s pavement canteens.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce d’arachide, en: Groundnut soup}, alternatives: [cm-plantains-bouillis, cm-macabo-bouilli, cm-manioc-bouilli]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy beige, toppings: [fish_steak, chilli]}
ingredients:
  - 180 g raw_peanuts
  - 2 mackerel | en tronçons | cut in chunks
  - 2 tomato
  - 1 onion
  - 3 clove garlic
  - 2 sprig celery
  - 1 scotch_bonnet optional
  - 2 tbsp vegetable_oil
  - 800 ml water
  - 300 g rice for_starch
  - salt
steps:
  - fr: Remuez les arachides 5 min dans une poêle chaude sans les colorer, frottez-les pour ôter la peau et mixez-les avec l’ail, le céleri et l’eau.
    en: Stir the peanuts in a hot pan for 5 min without colouring them, rub off the skins and blend with the garlic, celery and water.
  - fr: Salez le maquereau, dorez-le 8 min dans l’huile et sortez-le de la marmite.
    en: Salt the mackerel, brown it in the oil for 8 min and lift it out of the pot.
  - fr: À sa place, faites compoter l’oignon et les tomates hachés 5 min. Versez les arachides mixées, ajoutez le piment entier et cuisez 30 min à feu doux et à demi couvert, car la sauce déborde facilement.
    en: In its place, cook the chopped onion and tomatoes for 5 min. Pour in the blended peanuts, add the whole Scotch bonnet and cook half covered for 30 min over low heat, as it boils over easily.
  - fr: Pendant ce temps, lavez le riz et cuisez-le 18 min à couvert et à feu doux dans une fois et demie son volume d’eau salée, pour le napper de sauce.
    en: Meanwhile, wash the rice and cook it covered for 18 min over low heat in one and a half times its volume of salted water, to serve under the sauce.
    for_starch: true
  - fr: Quand la sauce ne mousse plus, remettez-y le poisson 5 min et salez.
    en: Once the sauce stops foaming, return the fish for 5 min and season.
