title: {fr: Mofo gasy, en: Mofo gasy}
aliases: [mofogasy, pain malgache]
summary:
  fr: Petites galettes de riz sucrées, cuites au moule sur le charbon dès cinq heures du matin.
  en: Small sweet rice cakes, cooked in moulds over charcoal from five in the morning.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 50
frequency: everyday
keeps: 1
freezes: true
advance:
  hours: 8
  fr: Battez la farine de riz, la farine de blé, la levure et l’eau tiède, couvrez et laissez travailler la nuit.
  en: Beat the rice flour, wheat flour, yeast and lukewarm water, cover and leave to work overnight.
art: {vessel: basket, plating: pile, toppings: [patty gold]}
ingredients:
  - 220 g rice_flour
  - 130 g wheat_flour
  - 1 tsp dried_yeast
  - 400 ml water
  - 90 g sugar
  - 2 tbsp vegetable_oil
steps:
  - fr: Ajoutez le sucre à la pâte et laissez-la repartir 20 min.
    en: Add the sugar to the batter and let it get going again for 20 min.
  - fr: Chauffez un moule à alvéoles sur feu moyen et tamponnez chaque creux d’huile.
    en: Heat a dimpled mould over medium heat and dab each hollow with oil.
  - fr: Remplissez aux trois quarts, laissez cuire à couvert 3 min, puis retournez les galettes avec une pique.
    en: Fill three-quarters full, cook, covered, for 3 min, then flip the cakes with a skewer.
  - fr: Laissez dorer l’autre face 2 min et mangez chaud.
    en: Brown the other side for 2 min and eat hot.
