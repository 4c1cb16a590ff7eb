title: {fr: Beignets de banane, en: Congolese banana fritters}
summary:
  fr: Beignets levés, bruns et moelleux, qui sauvent les bananes trop mûres pour le petit-déjeuner.
  en: Soft, dark yeast fritters that rescue overripe bananas for breakfast.
type: snack
meals: [breakfast]
servings: 6
minutes: 95
frequency: sometimes
keeps: 1
art: {vessel: basket, plating: pile, toppings: [fritter brown, banana], finish: sugar}
ingredients:
  - 4 banana
  - 300 g wheat_flour
  - 2 tbsp sugar
  - 1 tsp dried_yeast
  - 120 ml milk | tiède | warm
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Écrasez les bananes en laissant quelques morceaux, puis ajoutez le lait, le sucre et la levure.
    en: Mash the bananas, leaving a few lumps, then add the milk, sugar and yeast.
  - fr: Battez-y la farine et laissez la pâte doubler 1 h.
    en: Beat in the flour and let the batter double for 1 h.
  - fr: Cuisez-la par cuillerées dans l’huile à 165 °C, 3 min par face et par fournée. Gardez un feu modéré, la banane brunit vite.
    en: Cook by spoonfuls in the oil at 165 °C for 3 min on each side per batch. Keep the heat moderate, as banana browns fast.
  - fr: Posez les beignets sur du papier et laissez-les tiédir.
    en: Set the fritters on paper and let them cool a little.
