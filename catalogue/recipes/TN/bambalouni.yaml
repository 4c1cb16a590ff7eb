title: {fr: Bambalouni, en: Bambalouni}
aliases: [bambaloni, بمبلوني]
summary:
  fr: Grand anneau frit roulé dans le sucre, le goûter des promenades à Sidi Bou Saïd.
  en: A big fried ring rolled in sugar, the treat on a stroll through Sidi Bou Said.
type: snack
servings: 6
minutes: 125
frequency: sometimes
keeps: 0
art: {vessel: plate, plating: pile, toppings: [ring caramel], finish: sugar}
ingredients:
  - 300 g wheat_flour
  - 1.5 tsp dried_yeast
  - 240 ml water | tiède | warm
  - 0.5 tsp salt
  - 80 g sugar
  - 1 sachet vanilla_sugar
  - 1 l vegetable_oil for_frying
steps:
  - fr: Fouettez du plat de la main la farine, la levure, le sel et l’eau 8 min, jusqu’à ce que la pâte molle fasse des bulles. Laissez reposer 1 h 30 à couvert.
    en: Beat the flour, yeast, salt and water with the flat of your hand for 8 min, until the slack dough blisters. Leave, covered, for 1 h 30.
  - fr: Avec des doigts huilés, étirez des morceaux de pâte en anneaux minces, larges comme une soucoupe.
    en: With oiled fingers, pull pieces of dough into slim rings as wide as a saucer.
  - fr: Faites-les tournoyer avec une pique dans l’huile à 185 °C, 3 min par fournée, jusqu’à ce qu’ils soient blonds des deux côtés. Égouttez bien.
    en: Spin them with a skewer in the oil at 185 °C for 3 min per batch, until golden on both sides. Drain well.
  - fr: Enrobez-les, brûlants, du sucre mêlé au sucre vanillé.
    en: Coat them, scalding hot, in the sugar mixed with the vanilla sugar.
