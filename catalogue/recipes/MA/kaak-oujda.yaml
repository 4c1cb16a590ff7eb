title: {fr: Kaak d’Oujda, en: Oujda kaak}
aliases: [kaak oujdi, كعك وجدة]
summary:
  fr: Couronnes sèches à l’anis et au fenouil, qui se gardent des semaines pour le petit-déjeuner.
  en: Dry rings with aniseed and fennel that keep for weeks of breakfasts.
type: snack
meals: [breakfast]
servings: 10
minutes: 165
frequency: regional
occasions: [eid_fitr]
keeps: 7
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: basket, plating: pile, toppings: [ring caramel], finish: sesame}
ingredients:
  - 500 g wheat_flour
  - 120 g sugar
  - 110 ml vegetable_oil
  - 2 egg
  - 3 tbsp sesame_seeds
  - 1 tbsp aniseed
  - 2 tsp fennel_seeds
  - 2 tsp dried_yeast
  - 2 tbsp orange_blossom_water
  - 110 ml water | tiède | warm
steps:
  - fr: Frottez la farine avec l’huile, le sucre, le sésame, l’anis et les graines de fenouil.
    en: Rub the flour with the oil, sugar, sesame, aniseed and fennel seeds.
  - fr: Ajoutez la levure, la moitié des œufs, la fleur d’oranger et l’eau. Pétrissez 10 min pour une pâte plutôt dure.
    en: Add the yeast, half the eggs, the orange blossom water and water. Knead for 10 min to a rather hard dough.
  - fr: Roulez des cordons, fermez-les en bracelets et entaillez leur pourtour. Laissez lever 1 h 45.
    en: Roll ropes, join them into bangles and nick the outer edges. Leave to rise for 1 h 45.
  - fr: Badigeonnez du reste d’œuf et cuisez 22 min au four préchauffé à 180 °C, jusqu’à ce qu’ils soient bien bruns.
    en: Brush with the remaining egg and bake in a preheated oven at 180 °C for 22 min, until well browned.
