title: {fr: Yovo doko, en: Yovo doko}
aliases: [doko]
summary:
  fr: Le « beignet du Blanc », à la farine de blé, que l’on trempe le matin dans la bouillie.
  en: The “European’s fritter”, made of wheat flour and dipped in the morning porridge.
type: snack
meals: [breakfast]
servings: 6
minutes: 35
frequency: sometimes
keeps: 1
goes_with: [bj-aklui]
advance:
  hours: 8
  fr: La veille, battez la farine, la levure, l’eau, le sel et les trois quarts du sucre en pâte molle. Couvrez et laissez lever au réfrigérateur.
  en: The night before, beat the flour, yeast, water, salt and three-quarters of the sugar to a slack batter. Cover and let it rise in the fridge.
art: {vessel: calabash, plating: pile, toppings: [fritter caramel], finish: sugar}
ingredients:
  - 380 g wheat_flour
  - 1 tsp dried_yeast
  - 320 ml water
  - 80 g sugar
  - 0.5 tsp salt
  - 700 ml vegetable_oil for_frying
steps:
  - fr: Claquez la pâte contre la bassine 2 min pour la dégonfler et la rendre filante.
    en: Slap the batter against the basin for 2 min to deflate it and make it stringy.
  - fr: Prélevez-en des boules du bout de vos doigts mouillés et posez-les dans l’huile à 175 °C.
    en: Pluck off balls with wet fingertips and ease them into the oil at 175 °C.
  - fr: Faites-les frire 6 min par fournée en les arrosant à l’écumoire, jusqu’à ce qu’elles soient bien rousses, puis saupoudrez-les du reste de sucre.
    en: Fry for 6 min per batch, basting with a skimmer, until deep russet, then sprinkle with the remaining sugar.
