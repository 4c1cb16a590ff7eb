title: {fr: Bifaga sauté, en: Fried bifaga with cassava sticks}
aliases: [bounga sauté, hareng fumé sauté]
summary:
  fr: Hareng fumé revenu dans une sauce tomate épaisse au gingembre, un dîner bon marché avec des bâtons de manioc achetés cuits.
  en: Smoked herring fried in a thick gingery tomato sauce, a cheap dinner with ready-cooked cassava sticks.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
starch: {side: cm-baton-de-manioc, dish: {fr: Bifaga sauté, en: Fried bifaga}, alternatives: [cm-plantains-bouillis, cm-manioc-bouilli, ci-riz-blanc]}
art: {vessel: leaf, plating: beside, base: sticks, sauce: chunky red, toppings: [smoked_fish, chilli yellow]}
ingredients:
  - 350 g smoked_fish | hareng ou ethmalose | herring or bonga
  - 4 tomato
  - 1 onion
  - 10 g ginger
  - 1 scotch_bonnet optional
  - 3 tbsp vegetable_oil
  - 4 cassava_stick for_starch | déjà cuits | ready-cooked
  - salt
steps:
  - fr: Ébouillantez le poisson fumé dans un saladier. Pendant qu’il s’assouplit, hachez l’oignon et les tomates et râpez le gingembre.
    en: Pour boiling water over the smoked fish in a bowl. While it softens, chop the onion and tomatoes and grate the ginger.
  - fr: Faites réduire ces légumes 10 min dans l’huile à feu assez vif, avec le piment entier, jusqu’à ce que la tomate ne rende plus d’eau.
    en: Cook the vegetables down in the oil for 10 min over fairly high heat, with the whole Scotch bonnet, until the tomato is no longer watery.
  - fr: Pendant ce temps, ouvrez le poisson, retirez tête, peau et arêtes, et gardez la chair en gros morceaux.
    en: Meanwhile, open the fish, remove head, skin and bones, and keep the flesh in large pieces.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec le bifaga.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the bifaga.
    for_starch: true
  - fr: Faites-le sauter 6 min dans la tomate.
    en: Fry it in the tomato for 6 min.
  - fr: Retirez le piment et salez si nécessaire.
    en: Take out the Scotch bonnet and add salt if needed.
