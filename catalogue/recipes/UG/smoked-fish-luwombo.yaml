title: {fr: Luwombo de poisson fumé, en: Smoked fish luwombo}
aliases: [groundnut luwombo]
summary:
  fr: Crème d’arachide, poisson fumé et champignons pris à la vapeur dans une feuille, pour les dimanches au Buganda.
  en: Peanut sauce, smoked fish and mushrooms steamed in a leaf, for Sundays in Buganda.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 125
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 2
freezes: true
starch: {side: cm-manioc-bouilli, dish: {fr: Luwombo de poisson fumé, en: Smoked fish luwombo}, alternatives: [ug-matooke-nature, rw-ibijumba]}
art: {vessel: leaf, plating: beside, base: tubers, sauce: creamy tan, toppings: [smoked_fish, mushroom]}
ingredients:
  - 300 g smoked_fish
  - 15 g dried_mushrooms
  - 160 g peanut_flour
  - 500 ml water | tiède | lukewarm
  - 3 spring_onion | hachés | chopped
  - 3 banana_leaf
  - 900 g cassava for_starch
  - salt
steps:
  - fr: Trempez le poisson fumé et les champignons séchés 20 min dans de l’eau chaude. Ôtez peau, arêtes et sable.
    en: Soak the smoked fish and dried mushrooms in hot water for 20 min. Remove skin, bones and grit.
  - fr: Mélangez la poudre d’arachide, l’eau, les oignons verts et du sel.
    en: Mix the ground peanuts, water, spring onions and salt.
  - fr: Flétrissez les feuilles de bananier sur le feu, superposez-les dans un saladier, versez-y le tout et nouez au sommet.
    en: Wilt the banana leaves over the heat, layer them in a bowl, pour everything in and knot at the top.
  - fr: Cuisez 1 h 30 à la vapeur, jusqu’à ce que la sauce soit épaisse et sente la feuille.
    en: Steam for 1 h 30, until the sauce is thick and smells of the leaf.
  - fr: Pendant ce temps, épluchez le manioc, enlevez la fibre du milieu et faites-le bouillir 30 min, bien tendre. Égouttez et servez avec le paquet.
    en: Meanwhile, peel the cassava, take out the core and boil for 30 min, until quite tender. Drain and serve with the parcel.
    for_starch: true
