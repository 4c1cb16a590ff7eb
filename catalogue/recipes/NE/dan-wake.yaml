title: {fr: Dan waké, en: Dan wake}
aliases: [danwaké]
summary:
  fr: Petites boulettes de farine de niébé pochées, arrosées d’huile à l’oignon, un déjeuner bon marché de Maradi et de Zinder.
  en: Little poached bean flour dumplings with onion oil, a cheap lunch in Maradi and Zinder.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
same_as: ng-dan-wake
art: {vessel: enamel, plating: pile, toppings: [fritter khaki, onion caramel, tomato], finish: spice}
ingredients:
  - 220 g cowpea_flour
  - 140 g cassava_flour
  - 1.5 tbsp baobab_leaf_powder
  - 2 pinch potash | natron | natron
  - 0.75 tsp salt
  - 320 ml water | pour la pâte | for the dough
  - 2 onion | émincés | sliced
  - 4 tbsp peanut_oil
  - 2 tomato | en dés | diced
  - 2 tsp suya_spice optional | yaji | yaji
steps:
  - fr: Réunissez la farine de niébé, la farine de manioc, la poudre de feuilles de baobab et le sel. Mouillez avec l’eau, où la potasse a fondu, jusqu’à obtenir une pâte qui colle aux doigts.
    en: Combine the bean flour, cassava flour, baobab leaf powder and salt. Add the water, with the potash dissolved in it, to make a dough that clings to the fingers.
  - fr: "Détachez-en de petits bouts à la cuillère au-dessus d’une marmite d’eau bouillante. Laissez bouillir 18 min en surveillant l’écume, puis ouvrez une boulette : elle doit être de la même couleur partout."
    en: Spoon small scraps of it into a pot of boiling water. Boil for 18 min, watching the froth, then open a dumpling; it should be the same colour throughout.
  - fr: Pendant ce temps, faites brunir les oignons 10 min dans l’huile.
    en: Meanwhile, fry the onions in the oil for 10 min, until brown.
  - fr: Sortez les boulettes à l’écumoire, passez-les dans un bol d’eau et servez-les sous les oignons et leur huile, avec les tomates et les épices à suya.
    en: Skim out the dumplings, dip them in a bowl of water and serve under the onions and their oil, with the tomatoes and suya spice.
