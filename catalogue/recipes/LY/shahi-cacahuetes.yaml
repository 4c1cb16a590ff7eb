title: {fr: Thé libyen aux cacahuètes, en: Libyan tea with peanuts}
aliases: [shahi bil kakawiya, شاهي بالكاكاوية]
summary:
  fr: Thé très fort coiffé de mousse et garni de cacahuètes, le dernier verre après le repas.
  en: Very strong tea capped with foam and filled with peanuts, the last glass after a meal.
type: drink
servings: 4
minutes: 22
frequency: everyday
keeps: 0
art: {vessel: cup, plating: pool, sauce: frothy dark_brown, toppings: [peanut]}
ingredients:
  - 1.5 tbsp black_tea
  - 500 ml water
  - 55 g sugar
  - 50 g roasted_peanuts | non salées, sans peau | unsalted, skinned
steps:
  - fr: Faites bouillir le thé 12 min dans l’eau, filtrez-le et dissolvez-y le sucre.
    en: Boil the tea in the water for 12 min, strain it and dissolve the sugar in it.
  - fr: Transvasez-en une partie de haut entre deux gobelets pendant 3 min, jusqu’à obtenir une mousse dense.
    en: Pour some of it from a height between two mugs for 3 min, until you have a dense foam.
  - fr: Répartissez cacahuètes et mousse dans de petits verres et complétez de thé réchauffé.
    en: Share the peanuts and foam between small glasses and top up with reheated tea.
