title: {fr: Sambusas aux lentilles, en: Lentil sambusas}
aliases: [yemisir sambusa, sambusa]
summary:
  fr: Triangles frits farcis de lentilles au piment vert, achetés au coin de la rue avec le thé.
  en: Fried triangles of lentils and green chilli, bought on the street corner to go with tea.
type: snack
meals: [breakfast]
servings: 6
minutes: 80
frequency: sometimes
occasions: [iftar]
keeps: 0
goes_with: [et-shai]
art: {vessel: basket, plating: pile, toppings: [triangle, chilli green]}
ingredients:
  - 250 g wheat_flour
  - 140 ml water
  - 170 g lentils
  - 2 red_onion | hachés | chopped
  - 3 green_chilli optional | hachés | chopped
  - 600 ml vegetable_oil for_frying
  - 0.5 tsp salt | pour la pâte | for the dough
  - salt
steps:
  - fr: Faites une pâte ferme avec la farine, l’eau, le sel mesuré et un filet d’huile. Gardez-la sous un bol.
    en: Make a firm dough from the flour, water, measured salt and a trickle of the oil. Keep it under a bowl.
  - fr: Cuisez les lentilles 25 min à l’eau, égouttez-les et poêlez-les 5 min dans un peu d’huile avec les oignons, les piments verts et du sel.
    en: Boil the lentils for 25 min, drain and fry in a little oil for 5 min with the onions, green chillies and salt.
  - fr: Abaissez la pâte en disques fins, coupez-les en demi-lunes et roulez-les en cornets. Garnissez de farce tiédie et soudez les bords à l’eau.
    en: Roll the dough into thin discs, halve them and curl into cones. Fill with the cooled stuffing and seal the edges with water.
  - fr: Faites frire à 175 °C, 4 min par fournée, jusqu’à ce que la pâte cloque et dore.
    en: Deep-fry at 175 °C, 4 min per batch, until blistered and golden.
