title: {fr: Rouina, en: Rouina}
aliases: [rwina]
summary:
  fr: Farine de blé grillé délayée et sucrée, le petit-déjeuner des bergers et des moissonneurs des hauts plateaux.
  en: Roasted wheat flour moistened and sweetened, the breakfast of shepherds and harvesters on the high plains.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
art: {vessel: calabash, plating: pile, toppings: [meatball tan, date]}
ingredients:
  - 250 g wheat_berries
  - 3 tbsp sugar
  - 2 tbsp olive_oil
  - 220 ml water | bouillante | boiling
  - 8 dates
  - 1 pinch salt
steps:
  - fr: Grillez le blé 12 min dans une poêle sèche, en le remuant, jusqu’à ce qu’il crépite et brunisse.
    en: Roast the wheat berries in a dry pan for 12 min, stirring, until they crackle and brown.
  - fr: Laissez-le tiédir, réduisez-le en poudre fine avec le sel et tamisez.
    en: Let them cool a little, grind very finely with the salt and sift.
  - fr: Dissolvez le sucre dans l’eau et versez-la peu à peu sur cette poudre, avec l’huile, pour former une pâte épaisse.
    en: Dissolve the sugar in the water and stir it gradually into this powder, with the oil, to form a thick paste.
  - fr: Serrez-la en boulettes dès qu’elle se laisse toucher et mangez-les avec les dattes.
    en: Squeeze into balls once cool enough to touch and eat them with the dates.
