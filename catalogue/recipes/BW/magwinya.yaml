title: {fr: Magwinya, en: Magwinya}
aliases: [fat cakes, legwinya]
summary:
  fr: Grosses boules de pâte levée frites, achetées chaudes à la gare routière de Gaborone.
  en: Big balls of fried yeast dough, bought hot at the Gaborone bus rank.
type: snack
meals: [breakfast]
servings: 6
minutes: 110
art: {vessel: basket, plating: pile, toppings: [bun caramel]}
ingredients:
  - 400 g wheat_flour
  - 1 sachet dried_yeast
  - 3 tbsp sugar
  - 1 tsp salt
  - 300 ml water | tiède | lukewarm
  - 800 ml vegetable_oil for_frying
steps:
  - fr: Brassez la farine, la levure, le sucre, le sel et l’eau 8 min dans une bassine, en pâte molle.
    en: Work the flour, yeast, sugar, salt and water in a basin for 8 min, to a slack dough.
  - fr: Fermez et laissez tripler au soleil ou près du four, 1 h 15.
    en: Cover and let it treble in the sun or near the oven, 1 h 15.
  - fr: D’une main huilée, faites sortir entre pouce et index des boules grosses comme une mandarine.
    en: With an oiled hand, squeeze out tangerine-sized balls between thumb and forefinger.
  - fr: Cuisez-les 8 min dans l’huile à 160 °C, assez lentement pour que le centre soit aéré.
    en: Cook them in the oil at 160 °C for 8 min, slowly enough for the centre to turn airy.
