title: {fr: Ndagala frits et frites de banane, en: Fried ndagala with banana chips}
aliases: [indagala]
summary:
  fr: Ndagala frais saisis sans panure, avec des bananes vertes frites, comme sur les plages du Tanganyika.
  en: Fresh ndagala fried with no coating, with fried green bananas, as on the beaches of Lake Tanganyika.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 0
goes_with: [ke-kachumbari]
art: {vessel: enamel, plating: beside, base: fries, toppings: [small_fish gold, lime yellow]}
ingredients:
  - 500 g whitebait | à défaut de ndagala frais | in place of fresh ndagala
  - 2 lemon
  - 1 tsp salt
  - 10 green_banana
  - 800 ml vegetable_oil for_frying
  - 2 bird_chilli optional
steps:
  - fr: Arrosez la petite friture du jus de la moitié des citrons, ajoutez la moitié du sel et étalez-la sur un linge.
    en: Sprinkle the whitebait with the juice of half the lemons, add half the salt and spread it on a cloth.
  - fr: Pelez les bananes vertes, fendez-les en quatre et faites-les frire dans l’huile à 170 °C, 8 min par fournée, jusqu’à ce qu’elles soient blondes. Poudrez-les du reste de sel.
    en: Peel the green bananas, split them in four and fry in the oil at 170 °C for 8 min per batch, until pale gold. Dust with the remaining salt.
  - fr: Séchez bien les poissons, qui éclaboussent, et faites-les frire à leur tour 4 min par fournée.
    en: Dry the fish thoroughly, as they spit, and fry them in their turn for 4 min per batch.
  - fr: Servez avec le reste des citrons et les piments écrasés dans une soucoupe.
    en: Serve with the remaining lemon and the chillies crushed in a saucer.
