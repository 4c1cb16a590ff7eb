title: {fr: Courge frite et riz, en: Liberian fried pumpkin}
aliases: [pumpkin soup]
summary:
  fr: Dés de courge revenus au piment jusqu’à former une sauce, la « pumpkin soup » dans sa version sans viande.
  en: Diced pumpkin fried with hot pepper until it makes its own sauce, “pumpkin soup” in its meatless version.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Courge frite, en: Liberian fried pumpkin}, alternatives: [sl-bulgur]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky orange, toppings: [pumpkin, chilli]}
ingredients:
  - 900 g pumpkin | pelé, en petits dés | peeled and finely diced
  - 2 onion | hachés | chopped
  - 1 scotch_bonnet optional | haché | chopped
  - 0.5 tsp black_pepper
  - 4 tbsp vegetable_oil
  - 2 tbsp tomato_paste
  - 250 ml water
  - 320 g rice for_starch
  - salt
steps:
  - fr: Faites sauter la courge et les oignons 7 min dans l’huile, jusqu’à ce que les angles brunissent.
    en: Fry the pumpkin and onions in the oil for 7 min, until the corners brown.
  - fr: Ajoutez le concentré de tomate, le piment, le poivre, l’eau et du sel et cuisez à couvert 15 min à feu moyen.
    en: Add the tomato purée, Scotch bonnet, black pepper, water and salt and cook, covered, for 15 min over medium heat.
  - fr: Pendant ce temps, faites bouillir le riz 15 min à l’eau salée, puis égouttez-le.
    en: Meanwhile, boil the rice in salted water for 15 min, then drain it.
    for_starch: true
  - fr: Remuez la courge pour qu’elle se défasse à moitié.
    en: Stir the pumpkin so that it half collapses.
