title: {fr: Patates douces frites au piment, en: Fried sweet potato with chilli salt}
summary:
  fr: Gros quartiers de patate douce frits, vendus en cornets avec du sel pimenté à la sortie des classes.
  en: Fat wedges of fried sweet potato, sold in paper cones with chilli salt when school lets out.
type: snack
servings: 4
minutes: 45
frequency: sometimes
keeps: 0
art: {vessel: basket, plating: beside, base: fries gold, toppings: [chilli], finish: spice}
ingredients:
  - 3 sweet_potato | à chair blanche | white-fleshed
  - 0.5 tsp chilli_powder optional
  - 0.5 tsp salt
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Pelez les patates douces, coupez-les en quartiers et laissez-les 10 min dans l’eau froide.
    en: Peel the sweet potatoes, cut into wedges and leave in cold water for 10 min.
  - fr: Séchez-les et faites-les frire 12 min par fournée dans l’huile à 165 °C, jusqu’à ce qu’une pointe y entre sans résistance.
    en: Dry them and fry for 12 min per batch in the oil at 165 °C, until a knife point meets no resistance.
  - fr: Mélangez le sel et le piment et jetez-les sur les quartiers égouttés.
    en: Mix the salt and chilli and throw over the drained wedges.
