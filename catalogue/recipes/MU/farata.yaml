title: {fr: Farata et cari pomme de terre, en: Farata with potato curry}
aliases: [roti mauricien, roti chaud]
summary:
  fr: Galettes feuilletées garnies d’un cari de pommes de terre, achetées dès le matin au marchand à moto.
  en: Layered flatbreads filled with potato curry, bought from a motorbike vendor from early morning.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 2
goes_with: [mu-achard-legumes]
art: {vessel: leaf, plating: pile, sauce: chunky yellow, toppings: [pancake]}
ingredients:
  - 300 g wheat_flour
  - 190 ml water | très chaude | very hot
  - 4 tbsp vegetable_oil
  - 3 potato | en dés | diced
  - 1 onion | émincé | sliced
  - 1 tomato | hachée | chopped
  - 1 tbsp curry_powder
  - 1 sprig curry_leaves
  - 0.5 tsp salt | pour la pâte | for the dough
  - salt
steps:
  - fr: Mélangez à la cuillère la farine salée et l’eau, pétrissez dès que possible et laissez reposer 25 min à couvert.
    en: Stir the salted flour and the water with a spoon, knead as soon as you can and leave, covered, for 25 min.
  - fr: Pendant ce temps, faites revenir l’oignon, les feuilles de curry et le curry en poudre dans un quart de l’huile. Ajoutez les pommes de terre, la tomate, du sel et de l’eau à hauteur ; cuisez 20 min.
    en: Meanwhile, fry the onion, curry leaves and curry powder in a quarter of the oil. Add the potatoes, tomato, salt and water to cover; cook for 20 min.
  - fr: Abaissez des boules de pâte, huilez-les, pliez-les en trois dans les deux sens et abaissez encore.
    en: Roll out balls of dough, oil them, fold in three both ways and roll again.
  - fr: Faites-les gonfler 3 min sur une plaque très chaude, en les retournant et en les huilant, puis garnissez de cari.
    en: Puff them on a very hot griddle for 3 min, turning and oiling, then fill with the curry.
