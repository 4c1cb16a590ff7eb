title: {fr: Pampoenkoekies, en: Pumpkin fritters}
summary:
  fr: Beignets tendres de potiron au sucre et à la cannelle, servis sans rougir à côté du rôti du dimanche.
  en: Soft pumpkin fritters in cinnamon sugar, served without a blush beside the Sunday roast.
type: side
servings: 6
minutes: 45
frequency: sometimes
keeps: 1
art: {vessel: plate, plating: pile, toppings: [patty orange, cinnamon], finish: sugar}
ingredients:
  - 700 g pumpkin
  - 120 g wheat_flour
  - 2 tsp baking_powder
  - 1 egg
  - 4 tbsp vegetable_oil
  - 3 tbsp sugar
  - 1 tsp cinnamon
steps:
  - fr: Cuisez le potiron pelé 18 min à la vapeur, écrasez-le et laissez-le s’égoutter en refroidissant.
    en: Steam the peeled pumpkin for 18 min, mash it and let it drain as it cools.
  - fr: Incorporez l’œuf, la farine et la levure chimique.
    en: Beat in the egg, flour and baking powder.
  - fr: Poêlez des cuillerées dans l’huile, 3 min par face à feu moyen, jusqu’à ce qu’elles résistent sous le doigt.
    en: Pan-fry spoonfuls in the oil for 3 min a side over medium heat, until they push back when pressed.
  - fr: Couvrez-les de sucre et de cannelle dès la sortie de la poêle.
    en: Dredge them with the sugar and cinnamon as they leave the pan.
