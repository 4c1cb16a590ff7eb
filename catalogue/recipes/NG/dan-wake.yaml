title: {fr: Dan wake, en: Dan wake}
aliases: [danwake, bean dumplings]
summary:
  fr: Petites quenelles haoussas de niébé et de baobab, à l’huile et au piment, mangées à toute heure.
  en: Small Hausa dumplings of bean flour and baobab leaf with oil and chilli, eaten at any hour.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 40
frequency: regional
keeps: 1
art: {vessel: enamel, plating: pile, toppings: [fritter khaki, egg, tomato, cucumber], finish: spice}
ingredients:
  - 200 g cowpea_flour
  - 140 g wheat_flour
  - 2 tbsp baobab_leaf_powder
  - 0.5 tsp potash
  - 260 ml water | pour la pâte | for the dough
  - 2 egg
  - 3 tbsp vegetable_oil
  - 1 onion
  - 2 tomato
  - 0.5 cucumber optional
  - 1 tsp chilli_powder optional
  - salt
steps:
  - fr: Dissolvez la potasse dans l’eau mesurée. Mêlez-y la farine de niébé, la farine de blé et la poudre de feuilles de baobab, en pâte épaisse et collante.
    en: Dissolve the potash in the measured water. Mix in the bean flour, wheat flour and baobab leaf powder to a thick, sticky dough.
  - fr: Jetez-en des pincées grosses comme le pouce dans une grande marmite d’eau bouillante. Cuisez 15 min en rabattant l’écume ; l’intérieur ne doit plus être farineux.
    en: Flick thumb-sized pinches into a large pot of boiling water. Cook for 15 min, stirring down the foam; the centres must no longer be floury.
  - fr: Pendant ce temps, cuisez les œufs durs et dorez l’oignon haché dans l’huile, 10 min.
    en: Meanwhile, hard-boil the eggs and brown the chopped onion in the oil, 10 min.
  - fr: Rincez les quenelles à l’eau tiède. Assaisonnez-les de cette huile, de piment et de sel, et garnissez d’œufs, de tomates et de concombre.
    en: Rinse the dumplings in warm water. Dress them with that oil, the chilli powder and salt, and garnish with the eggs, tomatoes and cucumber.
