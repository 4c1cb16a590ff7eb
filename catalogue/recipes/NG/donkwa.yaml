title: {fr: Donkwa, en: Donkwa}
aliases: [dakuwa, tanfiri]
summary:
  fr: Boules fondantes d’arachide et de maïs grillés, sucrées et poivrées, pour le goûter.
  en: Melting balls of roasted peanut and maize, sweet and peppery, for an afternoon treat.
type: snack
servings: 8
minutes: 35
frequency: regional
keeps: 7
same_as: gh-dzowe
art: {vessel: calabash, plating: pile, toppings: [fritter tan, peanut]}
ingredients:
  - 220 g roasted_peanuts
  - 150 g maize_flour
  - 60 g sugar
  - 1 tsp ground_ginger
  - 0.5 tsp chilli_powder optional
  - 1 tbsp peanut_oil
steps:
  - fr: Faites blondir la farine de maïs 12 min dans une poêle sèche et laissez-la tiédir.
    en: Toast the maize flour in a dry pan for 12 min and let it cool a little.
  - fr: Mixez-la avec les arachides grillées, le sucre, le gingembre et le piment.
    en: Blend it with the roasted peanuts, sugar, ginger and chilli powder.
  - fr: Ajoutez l’huile et pilez 8 min, jusqu’à ce que la poudre fonce et s’agglomère.
    en: Add the oil and pound for 8 min, until the powder darkens and clumps.
  - fr: Serrez-la dans le creux de la main en petites boules lisses.
    en: Squeeze it in the hollow of your hand into small, smooth balls.
