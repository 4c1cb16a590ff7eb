title: {fr: Ablo de riz et poisson frit, en: Rice ablo with fried fish}
aliases: [ablo, abolo]
summary:
  fr: Petits pains de riz à la vapeur, à peine sucrés, vendus le soir à Comè avec du poisson et un jus pimenté.
  en: Faintly sweet steamed rice cakes, sold in the evening in Comè with fish and a chilli relish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 170
frequency: sometimes
keeps: 1
art: {vessel: leaf, plating: pile, sauce: chunky red, toppings: [bun white, small_fish, onion]}
ingredients:
  - 280 g rice_flour
  - 70 g cornflour
  - 1.5 tsp dried_yeast
  - 2 tbsp sugar
  - 480 ml water
  - 600 g sardine | vidées | gutted
  - 3 tomato
  - 1 onion
  - 2 green_chilli optional
  - 400 ml vegetable_oil for_frying
  - 1 tsp salt
steps:
  - fr: Cuisez 4 min en bouillie un quart de la farine de riz et la moitié de l’eau. Une fois tiède, battez-y le reste de farine et d’eau, la fécule, le sucre, la levure et la moitié du sel.
    en: Cook a quarter of the rice flour and half the water to a gruel for 4 min. Once lukewarm, beat in the remaining flour and water, the cornflour, sugar, yeast and half the salt.
  - fr: Laissez monter 2 h, jusqu’à ce que la pâte soit mousseuse.
    en: Leave to rise for 2 h, until the batter is frothy.
  - fr: Répartissez-la dans des ramequins et cuisez 15 min à la vapeur, un linge sous le couvercle.
    en: Share it among ramekins and steam for 15 min, with a cloth under the lid.
  - fr: Frottez les sardines du reste de sel et faites-les frire 6 min par fournée dans l’huile à 180 °C. Égouttez bien.
    en: Rub the sardines with the remaining salt and fry them in the oil at 180 °C for 6 min per batch. Drain well.
  - fr: Écrasez tomates, oignon et piments, chauffez-les 5 min dans un filet de cette huile et servez avec les ablo et le poisson.
    en: Crush the tomatoes, onion and chillies, heat them for 5 min in a dash of that oil and serve with the ablo and fish.
