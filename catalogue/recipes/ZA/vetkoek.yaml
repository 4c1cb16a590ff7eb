title: {fr: Vetkoek au hachis, en: Vetkoek with curried mince}
aliases: [vetkoek en maalvleis, amagwinya, curry bunny]
summary:
  fr: Pain frit fendu et garni de viande au curry, la vedette des kermesses.
  en: Fried bread split and filled with curried mince, the star of school fêtes and church bazaars.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 125
frequency: sometimes
keeps: 1
art: {vessel: enamel, plating: pile, sauce: minced brown, toppings: [bun gold, peas]}
ingredients:
  - 500 g wheat_flour
  - 1 sachet dried_yeast
  - 1 tbsp sugar
  - 340 ml water | tiède | lukewarm
  - 500 g minced_beef
  - 1 onion
  - 1 carrot
  - 100 g peas
  - 1.5 tbsp curry_powder
  - 3 tbsp chutney
  - 800 ml vegetable_oil for_frying
  - 1.5 tsp salt
steps:
  - fr: Pétrissez 8 min une pâte souple avec la farine, la levure, le sucre, l’eau et les deux tiers du sel, et laissez-la gonfler 1 h.
    en: Knead the flour, yeast, sugar, water and two-thirds of the salt to a soft dough for 8 min, and let it swell for 1 h.
  - fr: Pendant ce temps, rissolez le bœuf haché avec l’oignon et le curry. Ajoutez la carotte en dés, les petits pois, le chutney, le reste du sel et un peu d’eau et cuisez 25 min.
    en: Meanwhile, brown the minced beef with the onion and curry powder. Add the diced carrot, peas, chutney, remaining salt and a little water and cook for 25 min.
  - fr: Aplatissez des boules de pâte à la taille de la paume et laissez-les reposer 15 min.
    en: Flatten balls of dough to the size of your palm and rest them for 15 min.
  - fr: Faites-les frire 4 min par face et par fournée dans l’huile à 165 °C. Fendez-les encore chaudes et garnissez-les de hachis.
    en: Fry them in the oil at 165 °C for 4 min a side per batch. Split them while hot and fill with the mince.
