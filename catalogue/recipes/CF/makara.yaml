title: {fr: Makara, en: Makara}
aliases: [makala centrafricain]
summary:
  fr: Galettes frites de blé et de manioc, vendues au bord des routes à l’heure du café.
  en: Fried breads of wheat and cassava, sold by the roadside at morning coffee time.
type: snack
meals: [breakfast]
servings: 6
minutes: 110
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: pile, toppings: [patty gold]}
ingredients:
  - 280 g wheat_flour
  - 120 g cassava_flour
  - 3 tbsp sugar
  - 1.5 tsp dried_yeast
  - 270 ml water | tiède | warm
  - 0.5 tsp salt
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Pétrissez 6 min la farine de blé, la farine de manioc, le sucre, la levure, le sel et l’eau.
    en: Knead the plain flour, cassava flour, sugar, yeast, salt and water for 6 min.
  - fr: Après 1 h 10 de levée sous un linge, divisez en boules et aplatissez-les à l’épaisseur d’un doigt.
    en: After 1 h 10 of rising under a cloth, divide into balls and flatten to the thickness of a finger.
  - fr: Faites frire les galettes dans l’huile à 170 °C, 3 min par face et par fournée, jusqu’à ce qu’elles soient bombées et dorées.
    en: Fry the breads in the oil at 170 °C for 3 min a side per batch, until domed and golden.
  - fr: Dressez-les sur la tranche dans une passoire pour les égoutter.
    en: Stand them on edge in a colander to drain.
