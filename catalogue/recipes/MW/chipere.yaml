title: {fr: Chipere, en: Chipere}
aliases: [chipere cha khobwe]
summary:
  fr: Niébé débarrassé de sa peau et battu en purée lisse, un ndiwo de village doux pour les petits et les anciens.
  en: Cowpeas rid of their skins and beaten to a smooth purée, a village relish that is gentle on the young and the old.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: sometimes
keeps: 3
freezes: true
starch: {side: mw-nsima, dish: {fr: Chipere, en: Chipere}, alternatives: [tz-wali-mweupe]}
advance:
  hours: 8
  fr: Laissez le niébé dans l’eau jusqu’à ce que sa peau se plisse.
  en: Leave the black-eyed beans in water until their skins pucker.
art: {vessel: calabash, plating: beside, base: ball, sauce: smooth beige, toppings: [tomato]}
ingredients:
  - 250 g black_eyed_peas
  - 800 ml water
  - 2 tomato | pelées, hachées | peeled and chopped
  - 1 tbsp vegetable_oil
  - 1 l water for_starch | pour le nsima | for the nsima
  - 290 g maize_flour for_starch
  - salt
steps:
  - fr: Frottez le niébé à pleines mains dans une bassine d’eau et videz les peaux qui remontent ; comptez 15 min.
    en: Rub the black-eyed beans by the handful in a basin of water and tip off the skins as they float up; allow 15 min.
  - fr: Faites-le bouillir 40 min dans l’eau mesurée, en ôtant la mousse, jusqu’à ce qu’il tombe en miettes.
    en: Boil the beans in the measured water for 40 min, lifting off the foam, until they fall to bits.
  - fr: Pendant ce temps, faites frémir 12 min une bouillie d’eau et de farine de maïs, puis ajoutez toute la farine restante et travaillez le nsima.
    en: Meanwhile, simmer a gruel of the water and some maize flour for 12 min, then add all the remaining flour and work the nsima.
    for_starch: true
  - fr: Ajoutez au niébé les tomates, l’huile et du sel, et fouettez 10 min à feu doux, jusqu’à ce qu’il ne reste aucun grain.
    en: Add the tomatoes, oil and salt to the beans, and whisk on low heat for 10 min, until no grain is left.
