title: {fr: Kosua ne meko, en: Kosua ne meko}
aliases: [egg and pepper]
summary:
  fr: Œuf dur fendu et garni de piment écrasé, la bouchée de rue la plus aimée du pays.
  en: A boiled egg split and filled with fresh chilli relish, the country’s best-loved street bite.
type: snack
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
art: {vessel: enamel, plating: pile, sauce: chunky red, toppings: [egg, onion purple]}
ingredients:
  - 6 egg
  - 2 tomato | épépinées | seeded
  - 1 red_onion
  - 1 scotch_bonnet
  - salt
steps:
  - fr: Plongez les œufs 10 min dans l’eau bouillante, puis dans l’eau froide.
    en: Plunge the eggs into boiling water for 10 min, then into cold.
  - fr: Pendant ce temps, écrasez le piment avec du sel et les tomates, et ajoutez l’oignon rouge en tout petits dés.
    en: Meanwhile, grind the Scotch bonnet with salt and the tomatoes, and add the red onion in tiny dice.
  - fr: Écalez les œufs, ouvrez-les en long sans les séparer et remplissez la fente de sauce.
    en: Shell the eggs, cut them lengthways without parting the halves and fill the slit with the relish.
