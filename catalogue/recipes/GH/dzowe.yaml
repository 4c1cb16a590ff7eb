title: {fr: Dzowe, en: Dzowe}
aliases: [zowey, adaakwa]
summary:
  fr: Boules sucrées et piquantes d’arachide et de maïs grillés, qui se gardent pour la route.
  en: Sweet, peppery balls of roasted peanuts and maize that keep for a journey.
type: snack
servings: 8
minutes: 35
frequency: regional
keeps: 7
art: {vessel: calabash, plating: pile, toppings: [fritter tan, peanut]}
ingredients:
  - 250 g roasted_peanuts
  - 130 g maize_flour
  - 70 g sugar
  - 2 tsp ground_ginger
  - 0.5 tsp chilli_powder optional
  - 1 pinch salt
steps:
  - fr: Grillez la farine de maïs 10 min à la poêle, jusqu’à ce qu’elle soit brun clair.
    en: Roast the maize flour in a pan for 10 min, until light brown.
  - fr: Broyez-la avec les arachides, le sucre, le gingembre, le piment et le sel, assez longtemps pour que le mélange devienne gras et s’agglomère.
    en: Grind it with the peanuts, sugar, ginger, chilli powder and salt, long enough for the mixture to turn oily and clump.
  - fr: Comprimez-le en boules dans le creux de la main et laissez-les raffermir 10 min.
    en: Compress into balls in the hollow of your hand and let them firm up for 10 min.
