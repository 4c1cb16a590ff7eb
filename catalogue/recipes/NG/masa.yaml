title: {fr: Masa, en: Masa}
aliases: [waina, wainar shinkafa]
summary:
  fr: Galettes de riz levées, dorées dehors et spongieuses dedans, du matin et des jours de Sallah à Bauchi.
  en: Risen rice cakes, golden outside and spongy within, for mornings and Sallah days in Bauchi.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 180
frequency: regional
occasions: [iftar, eid_fitr, eid_adha]
keeps: 1
freezes: true
goes_with: [ng-suya]
advance:
  hours: 8
  fr: Faites tremper les cinq sixièmes du riz dans de l’eau froide.
  en: Soak five-sixths of the rice in cold water.
art: {vessel: enamel, plating: pile, toppings: [patty gold], finish: spice}
ingredients:
  - 400 g short_grain_rice
  - 1.5 tsp dried_yeast
  - 2 tbsp sugar
  - 3 tbsp yoghurt
  - 0.5 onion
  - 300 ml water | pour la pâte | for the batter
  - 4 tbsp vegetable_oil
  - 0.75 tsp salt
steps:
  - fr: Cuisez le riz non trempé 15 min, jusqu’à ce qu’il soit très mou. Mixez le riz trempé, égoutté, avec l’eau mesurée, puis avec le riz cuit.
    en: Boil the unsoaked rice for 15 min, until very soft. Blend the drained soaked rice with the measured water, then with the cooked rice.
  - fr: Ajoutez la levure, le sucre et le yaourt et laissez mousser 2 h au chaud.
    en: Add the yeast, sugar and yoghurt and leave to froth in a warm place for 2 h.
  - fr: Salez et incorporez l’oignon haché très fin. Chauffez une poêle à alvéoles et mettez un peu d’huile dans chaque creux.
    en: Season and stir in the very finely chopped onion. Heat a dimpled pan and put a little oil in each hollow.
  - fr: Remplissez-les de pâte et cuisez 3 min à feu moyen, jusqu’à ce que le dessus se troue, puis 3 min sur l’autre face.
    en: Fill them with batter and cook over medium heat for 3 min, until holes open on top, then for 3 min on the other side.
