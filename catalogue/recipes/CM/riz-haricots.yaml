title: {fr: Riz et haricots sautés, en: Rice and fried beans}
aliases: [riz haricot, rice and beans, jazz]
summary:
  fr: Haricots blancs revenus au poireau et au céleri sur du riz, le déjeuner des élèves et des étudiants.
  en: White beans fried with leek and celery over rice, the lunch of schoolchildren and students.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Haricots sautés, en: Fried beans}, alternatives: [cm-plantains-frits, cm-plantains-bouillis, sn-pain]}
art: {vessel: clay, plating: beside, base: rice, sauce: beans orange, finish: herbs}
ingredients:
  - 2 tin tinned_white_beans
  - 280 g rice for_starch
  - 3 tomato
  - 1 leek
  - 2 sprig celery
  - 2 clove garlic
  - 10 g ginger
  - 3 tbsp vegetable_oil
  - salt
steps:
  - fr: Émincez finement le poireau et le céleri et faites-les revenir 10 min dans l’huile avec les tomates en dés, l’ail et le gingembre écrasés.
    en: Finely slice the leek and celery and fry for 10 min in the oil with the diced tomatoes and the crushed garlic and ginger.
  - fr: Pendant ce temps, versez le riz dans deux fois son volume d’eau bouillante salée, couvrez et cuisez 18 min à feu doux.
    en: Meanwhile, tip the rice into twice its volume of boiling salted water, cover and cook for 18 min over low heat.
    for_starch: true
  - fr: Ajoutez les haricots égouttés, du sel et une louche d’eau. Faites sauter 7 min en écrasant quelques grains pour lier.
    en: Add the drained beans, salt and a ladle of water. Fry for 7 min, crushing a few beans to bind.
  - fr: Tassez le riz dans les assiettes et couvrez-le de haricots.
    en: Pack the rice on to the plates and cover it with beans.
    for_starch: true
