title: {fr: Samsa, en: Samsa bean fritters}
aliases: [beignets de haricot]
summary:
  fr: Beignets de farine de niébé trempés dans le piment sec, frits au bord des rues matin et soir.
  en: Bean flour fritters dipped in dry chilli, fried by the roadside morning and evening.
type: snack
meals: [breakfast]
servings: 4
minutes: 45
frequency: everyday
occasions: [iftar]
keeps: 0
art: {vessel: calabash, plating: pile, toppings: [fritter gold], finish: spice}
ingredients:
  - 250 g cowpea_flour
  - 300 ml water
  - 3 spring_onion
  - 600 ml vegetable_oil for_frying
  - 1 tsp chilli_powder optional
  - 1 tsp salt
steps:
  - fr: Mouillez la farine de niébé avec l’eau et laissez-la s’hydrater 15 min.
    en: Wet the bean flour with the water and let it hydrate for 15 min.
  - fr: Fouettez 6 min, jusqu’à ce qu’une goutte de pâte flotte dans un verre d’eau. Ajoutez les oignons verts ciselés et la moitié du sel.
    en: Whisk for 6 min, until a drop of batter floats in a glass of water. Add the sliced spring onions and half the salt.
  - fr: Faites frire de petites cuillerées dans l’huile à 175 °C, 5 min par fournée, en les retournant, jusqu’à ce qu’elles soient dorées et cuites à cœur. Égouttez bien.
    en: Fry small spoonfuls in the oil at 175 °C for 5 min per batch, turning them, until golden and cooked through. Drain well.
  - fr: Mêlez le piment au sel restant et piquez-y les beignets chauds.
    en: Mix the chilli powder with the remaining salt and dab the hot fritters in it.
