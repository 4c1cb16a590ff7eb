title: {fr: Diphaphatha, en: Diphaphatha}
aliases: [phaphatha]
summary:
  fr: Petits pains plats cuits à sec sur la fonte, ouverts tout chauds pour le thé du matin.
  en: Flat little breads cooked dry on cast iron, split while hot for morning tea.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 105
frequency: everyday
keeps: 2
freezes: true
goes_with: [za-rooibos]
art: {vessel: skillet, plating: pile, toppings: [patty cream]}
ingredients:
  - 420 g wheat_flour
  - 2 tsp dried_yeast
  - 1 tbsp sugar
  - 20 g margarine
  - 250 ml water | tiède | lukewarm
  - 1 tsp salt
steps:
  - fr: Gardez une poignée de farine et pétrissez le reste 10 min avec la levure, le sucre, la margarine, l’eau et du sel. Laissez pousser 50 min.
    en: Keep back a handful of flour and knead the rest for 10 min with the yeast, sugar, margarine, water and salt. Prove for 50 min.
  - fr: Aplatissez des boules en palets de la largeur de la paume, farinez-les bien et attendez 15 min.
    en: Flatten balls into palm-wide pucks, flour them well and wait 15 min.
  - fr: Cuisez-les dans une poêle sèche, à feu doux, 7 min par face, puis un instant sur la tranche.
    en: Cook in a dry pan over low heat for 7 min a side, then for a moment on their edges.
