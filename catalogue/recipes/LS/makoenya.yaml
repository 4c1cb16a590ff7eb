title: {fr: Makoenya, en: Makoenya}
aliases: [lekoenya, magwinya, Basotho fat cakes]
summary:
  fr: Gros beignets sucrés, vendus au seau dès l’aube près des taxis de Maseru.
  en: Big sweet fat cakes, sold from buckets at dawn by Maseru’s taxi ranks.
type: snack
meals: [breakfast]
servings: 6
minutes: 135
frequency: sometimes
keeps: 1
art: {vessel: enamel, plating: pile, toppings: [bun gold]}
ingredients:
  - 420 g wheat_flour
  - 70 g brown_sugar
  - 2 tsp dried_yeast
  - 0.75 tsp salt
  - 320 ml water
  - 800 ml vegetable_oil for_frying
steps:
  - fr: Faites fondre le sucre roux et le sel dans l’eau tiède, puis travaillez-y la farine et la levure 6 min ; la pâte reste collante.
    en: Dissolve the brown sugar and salt in the lukewarm water, then work in the flour and yeast for 6 min; the dough stays sticky.
  - fr: Laissez-la tripler près du poêle, environ 1 h 30.
    en: Let it triple near the stove, about 1 h 30.
  - fr: Les mains graissées, arrachez des boules de la taille d’une balle de tennis et déposez-les dans l’huile à 160 °C.
    en: With greased hands, tear off pieces the size of a tennis ball and lower them into the oil at 160 °C.
  - fr: Tournez-les souvent pendant 9 min par fournée, jusqu’à ce qu’elles soient brunes et légères dans l’écumoire.
    en: Turn them often for 9 min per batch, until brown and light in the skimmer.
