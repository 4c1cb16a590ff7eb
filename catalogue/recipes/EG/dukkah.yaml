title: {fr: Œuf dur et doqqa, en: Egg and dukkah}
aliases: [dukkah, do’a, duqqa, دقة, بيض ودقة]
summary:
  fr: Du pain, un œuf dur et un cornet d’épices pilées, l’en-cas du matin dans les trains et sur la corniche.
  en: Bread, a boiled egg and a twist of pounded spices, the morning snack on trains and along the corniche.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: sometimes
keeps: 0
art: {vessel: board, plating: pile, sauce: minced tan, toppings: [egg, bun], finish: sesame}
ingredients:
  - 4 egg
  - 3 tbsp sesame_seeds
  - 2 tbsp roasted_peanuts
  - 1 tbsp ground_coriander
  - 2 tsp cumin
  - 0.5 tsp salt
  - 4 bread_roll
steps:
  - fr: Plongez les œufs 10 min dans l’eau bouillante, puis dans l’eau froide.
    en: Lower the eggs into boiling water for 10 min, then into cold.
  - fr: Pendant ce temps, faites blondir le sésame 3 min à sec et ajoutez la coriandre et le cumin pour les dernières secondes.
    en: Meanwhile, toast the sesame in a dry pan for 3 min, adding the coriander and cumin for the last seconds.
  - fr: Pilez avec les arachides et le sel, en vous arrêtant avant que la poudre ne devienne grasse.
    en: Pound with the peanuts and salt, stopping before the powder turns oily.
  - fr: Trempez-y les œufs écalés et les petits pains à chaque bouchée.
    en: Dip the shelled eggs and bread rolls in it at every bite.
