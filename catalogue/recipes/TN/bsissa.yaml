title: {fr: Bsissa, en: Bsissa}
aliases: [bsisa, b’sissa, بسيسة]
summary:
  fr: Farines grillées de blé et de pois chiche, liées à l’huile d’olive, le petit-déjeuner qui tient jusqu’au soir.
  en: Toasted wheat and chickpea flours bound with olive oil, the breakfast that lasts until evening.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: everyday
occasions: [suhoor]
keeps: 3
art: {vessel: clay, plating: pool, base: mash tan, toppings: [date]}
ingredients:
  - 130 g wholemeal_flour
  - 80 g chickpea_flour
  - 1 tsp fennel_seeds
  - 1 tsp ground_coriander
  - 40 g icing_sugar
  - 5 tbsp olive_oil
  - 80 ml water
  - 8 dates optional
steps:
  - fr: Grillez la farine complète et la farine de pois chiche 12 min dans une poêle sèche, en remuant, jusqu’à ce qu’elles soient blondes et odorantes.
    en: Toast the wholemeal flour and chickpea flour in a dry pan for 12 min, stirring, until golden and fragrant.
  - fr: Ajoutez les graines de fenouil pilées et la coriandre, laissez refroidir 10 min et tamisez avec le sucre glace.
    en: Add the pounded fennel seeds and the coriander, cool for 10 min and sift with the icing sugar.
  - fr: Incorporez l’huile, puis l’eau goutte à goutte, pour une pâte épaisse. Mangez-la à la cuillère ou sur les dattes.
    en: Stir in the oil, then the water drop by drop, to a thick paste. Eat it by the spoonful or on the dates.
