title: {fr: Rouina, en: Rouina}
aliases: [rwina, روينة]
summary:
  fr: Blé grillé et moulu, lié d’eau sucrée, un en-cas nourrissant de l’Est, pris le matin ou au goûter.
  en: Roasted, ground wheat bound with sweetened water, a filling eastern snack for the morning or teatime.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: regional
keeps: 1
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
  - fr: Laissez-le tiédir, réduisez-le en poudre fine avec le sel dans un moulin à épices et tamisez.
    en: Let them cool a little, grind very finely with the salt in a spice mill and sift.
  - fr: Dissolvez le sucre dans l’eau et versez-la peu à peu sur cette poudre, avec l’huile, pour former une pâte épaisse.
    en: Dissolve the sugar in the water and stir it gradually into this powder, with the oil, to form a thick paste.
  - fr: Serrez-la en boulettes dès qu’elle se laisse toucher et mangez-les avec les dattes.
    en: Squeeze into balls once cool enough to touch and eat them with the dates.
