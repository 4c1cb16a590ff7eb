title: {fr: Banku et ragoût de gombo, en: Banku and okro stew}
aliases: [okro soup]
summary:
  fr: Gombo battu, wele et crabe dans une base de tomate à l’huile rouge, plat des Ewe et des Ga.
  en: Beaten okra, wele and crab in a tomato and red oil base, a dish of the Ewe and the Ga.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 2
freezes: true
starch: {side: gh-banku, dish: {fr: Ragoût de gombo, en: Okro stew}, alternatives: [gh-akple, gh-kenkey, ng-eba, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: okra rust red, toppings: [crab, meat, okra]}
ingredients:
  - 400 g okra | hachés | chopped
  - 300 g beef | en dés | diced
  - 100 g cow_skin | wele, en lanières | wele, in strips
  - 1 crab optional | nettoyé, en quartiers | cleaned and quartered
  - 2 african_aubergine | hachées | chopped
  - 3 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 4 tbsp palm_oil
  - 450 g fermented_maize_dough for_starch
  - 220 g cassava_dough for_starch
  - 650 ml water | pour le ragoût | for the stew
  - 650 ml water for_starch | pour le banku | for the banku
  - salt
steps:
  - fr: Faites cuire le bœuf et la peau de bœuf 45 min dans l’eau salée.
    en: Cook the beef and cow skin in the salted water for 45 min.
  - fr: Pendant ce temps, faites bouillir les gombos et les aubergines 8 min dans très peu de liquide et battez-les à la cuillère de bois.
    en: Meanwhile, boil the okra and aubergines in very little liquid for 8 min and beat with a wooden spoon.
  - fr: Faites frire tomates, oignon et piment mixés 8 min dans l’huile de palme. Ajoutez les viandes, leur bouillon et le crabe et laissez mijoter 22 min.
    en: Fry the blended tomatoes, onion and Scotch bonnet in the palm oil for 8 min. Add the meats, their broth and the crab and simmer for 22 min.
  - fr: Pendant ce temps, travaillez la pâte de maïs et la pâte de manioc avec leur eau 22 min sur feu moyen, jusqu’à obtenir un banku lisse qui quitte la marmite. Formez des boules.
    en: Meanwhile, work the maize dough and cassava dough with their water over medium heat for 22 min, to a smooth banku that leaves the pot. Shape into balls.
    for_starch: true
  - fr: Mêlez le gombo au ragoût et chauffez 4 min à découvert.
    en: Stir the okra into the stew and heat uncovered for 4 min.
