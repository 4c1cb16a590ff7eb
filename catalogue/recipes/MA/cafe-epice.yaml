title: {fr: Café aux épices, en: Moroccan spiced coffee}
aliases: [qahwa maatra, قهوة معطرة]
summary:
  fr: Café à la cannelle, au gingembre et au poivre, coupé de lait chaud pour le goûter ou le ftour.
  en: Coffee with cinnamon, ginger and pepper, cut with hot milk at teatime or ftour.
type: drink
servings: 4
minutes: 12
frequency: sometimes
occasions: [iftar]
keeps: 0
art: {vessel: cup, plating: pool, sauce: frothy brown, toppings: [cinnamon]}
ingredients:
  - 30 g ground_coffee
  - 0.5 tsp cinnamon
  - 2 pinch ground_ginger
  - 1 pinch black_pepper
  - 1 pinch nutmeg
  - 400 ml water
  - 300 ml milk
  - 2 tbsp sugar
steps:
  - fr: Mêlez au café la cannelle, le gingembre, le poivre et la muscade.
    en: Stir the cinnamon, ginger, pepper and nutmeg into the coffee.
  - fr: Jetez le mélange dans l’eau frémissante, coupez le feu et laissez reposer 5 min à couvert.
    en: Tip the mixture into the simmering water, turn off the heat and leave, covered, for 5 min.
  - fr: Chauffez le lait avec le sucre en le fouettant, répartissez-le dans des verres et filtrez le café par-dessus.
    en: Heat the milk with the sugar, whisking, share it between glasses and filter the coffee on top.
