title: {fr: Cocas, en: Cocas}
aliases: [coca algérienne, coca à la frita, كوكا]
summary:
  fr: Chaussons friables aux poivrons et à la tomate, vendus dans les boulangeries d’Oran et d’Alger.
  en: Short-crusted pepper and tomato turnovers, sold in the bakeries of Oran and Algiers.
type: snack
servings: 6
minutes: 80
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: basket, plating: pile, toppings: [turnover gold, olive black]}
ingredients:
  - 350 g wheat_flour
  - 110 ml vegetable_oil
  - 110 ml water
  - 1 tsp baking_powder
  - 2 onion | émincés | sliced
  - 2 red_pepper | en lanières | in strips
  - 3 tomato | concassées | chopped
  - 1 egg
  - 0.5 tsp salt | pour la farce | for the filling
  - 0.75 tsp salt | pour la pâte | for the dough
steps:
  - fr: Faites confire oignons, poivrons et tomates salés 25 min dans un filet d’huile, jusqu’à ce qu’il ne reste aucun jus. Laissez refroidir.
    en: Stew the salted onions, peppers and tomatoes in a dash of the oil for 25 min, until no juice remains. Leave to cool.
  - fr: Pendant ce temps, sablez la farine, la levure chimique et du sel avec le reste d’huile, liez avec l’eau et laissez reposer 20 min.
    en: Meanwhile, rub the remaining oil into the flour, baking powder and salt, bind with the water and rest for 20 min.
  - fr: Étalez sur 3 mm, découpez des ronds de 12 cm, garnissez, pliez et soudez à la fourchette.
    en: Roll to 3 mm, cut 12 cm rounds, fill, fold and seal with a fork.
  - fr: Dorez à l’œuf et cuisez 25 min au four préchauffé à 190 °C.
    en: Glaze with the egg and bake for 25 min in a preheated oven at 190 °C.
