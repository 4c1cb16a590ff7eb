title: {fr: Beignets-haricots, en: Puff-puff and beans}
aliases: [BH, BHB, makala]
summary:
  fr: Beignets de farine tout chauds et haricots rouges sautés, servis matin et soir au « beignetariat » du quartier.
  en: Hot dough fritters with fried red beans, served morning and evening at the neighbourhood fritter stall.
type: breakfast
meals: [breakfast, dinner]
servings: 6
minutes: 130
frequency: everyday
keeps: 1
goes_with: [cm-bouillie-de-mais, cm-sauce-piment]
art: {vessel: enamel, plating: pile, sauce: beans rust, toppings: [fritter gold, chilli]}
ingredients:
  - 400 g wheat_flour
  - 60 g sugar
  - 1 sachet dried_yeast
  - 340 ml water | tiède | warm
  - 3 tin tinned_kidney_beans
  - 2 tomato
  - 1 onion
  - 1 leek
  - 15 g ginger
  - 3 tbsp vegetable_oil
  - 1 l vegetable_oil for_frying
  - 0.5 tsp salt | pour la pâte | for the batter
  - 0.5 tsp salt | pour les haricots | for the beans
steps:
  - fr: Battez à la main la farine, le sucre, la levure, le sel et l’eau jusqu’à obtenir une pâte molle et filante. Couvrez et laissez lever 1 h 30.
    en: Beat the flour, sugar, yeast, the salt and the water by hand to a slack, stretchy batter. Cover and leave to rise for 1 h 30.
  - fr: Pendant ce temps, faites revenir l’oignon, le poireau, le gingembre et les tomates hachés 10 min dans les cuillerées d’huile.
    en: Meanwhile, fry the chopped onion, leek, ginger and tomatoes for 10 min in the spoonfuls of oil.
  - fr: Ajoutez les haricots rincés, salez et faites-les sauter 10 min avec un fond d’eau, jusqu’à ce qu’ils soient presque secs.
    en: Add the rinsed beans, season and fry for 10 min with a splash of water, until nearly dry.
  - fr: Chauffez le bain d’huile à 170 °C. Faites-y tomber des boules de pâte en la pressant entre le pouce et l’index, et dorez-les 6 min par fournée.
    en: Heat the frying oil to 170 °C. Squeeze balls of batter into it between thumb and forefinger and brown for 6 min per batch.
  - fr: Égouttez les beignets et servez-vous-en pour ramasser les haricots.
    en: Drain the puff-puff and use them to scoop up the beans.
