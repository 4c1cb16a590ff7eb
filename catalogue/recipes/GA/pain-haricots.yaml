title: {fr: Pain-haricots, en: Bean baguette}
summary:
  fr: Haricots en sauce versés dans un morceau de baguette, le sandwich à petit prix des matins de Libreville.
  en: Saucy beans spooned into a length of baguette, the cheap sandwich of Libreville mornings.
type: breakfast
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 20
frequency: everyday
keeps: 0
same_as: ci-pain-haricot
art: {vessel: enamel, plating: pile, sauce: beans red, toppings: [sandwich]}
ingredients:
  - 2 tin tinned_kidney_beans
  - 1 onion
  - 2 clove garlic
  - 2 tbsp tomato_paste
  - 1 tsp chilli_paste optional
  - 2 tbsp vegetable_oil
  - 150 ml water
  - 1.5 baguette
  - salt
steps:
  - fr: Faites blondir l’oignon et l’ail hachés 4 min dans l’huile, puis ajoutez le concentré de tomate.
    en: Fry the chopped onion and garlic in the oil for 4 min, until pale gold, then add the tomato purée.
  - fr: Versez les haricots rincés et l’eau, salez et cuisez 10 min en en écrasant un tiers, pour que la garniture se tienne.
    en: Add the rinsed beans and water, season and cook for 10 min, mashing a third of them so that the filling holds.
  - fr: Ouvrez des morceaux de baguette, frottez la mie de purée de piment et remplissez-les à la cuillère.
    en: Open pieces of baguette, smear the crumb with the chilli paste and fill with a spoon.
