title: {fr: Banku et ragoût de gombo, en: Banku and okro stew}
aliases: [okro soup]
summary:
  fr: Gombo battu, wele et crabe dans une base de tomate à l’huile rouge, plat des Ewe et des Ga.
  en: Beaten okra, wele and crab in a tomato and red oil base, a dish of the Ewe and the Ga.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
art: {vessel: clay, plating: beside, base: ball cream, sauce: okra rust red, toppings: [crab, meat, okra]}
ingredients:
  - 400 g okra | hachés | chopped
  - 300 g beef | en dés | diced
  - 100 g cow_skin | wele, en lanières | wele, in strips
  - 1 crab | nettoyé, en quartiers | cleaned and quartered
  - 2 african_aubergine | hachées | chopped
  - 3 tomato
  - 1 onion
  - 1 scotch_bonnet
  - 4 tbsp palm_oil
  - 450 g fermented_maize_dough
  - 220 g cassava_dough
  - 1.3 l water
  - salt
steps:
  - fr: Faites cuire le bœuf et la peau de bœuf 45 min dans la moitié de l’eau, salée.
    en: Cook the beef and cow skin in half the water, salted, for 45 min.
  - fr: Pendant ce temps, faites bouillir les gombos et les aubergines 8 min dans très peu de liquide et battez-les à la cuillère de bois.
    en: Meanwhile, boil the okra and aubergines in very little liquid for 8 min and beat with a wooden spoon.
  - fr: Faites frire tomates, oignon et piment mixés 8 min dans l’huile de palme. Ajoutez les viandes, leur bouillon et le crabe et laissez mijoter 22 min.
    en: Fry the blended tomatoes, onion and Scotch bonnet in the palm oil for 8 min. Add the meats, their broth and the crab and simmer for 22 min.
  - fr: Pendant ce temps, travaillez la pâte de maïs et la pâte de manioc avec le reste d’eau 22 min sur feu moyen, jusqu’à obtenir un banku lisse qui quitte la marmite.
    en: Meanwhile, work the maize dough and cassava dough with the remaining water over medium heat for 22 min, to a smooth banku that leaves the pot.
  - fr: Mêlez le gombo au ragoût, chauffez 4 min à découvert et servez avec le banku en boules.
    en: Stir the okra into the stew, heat uncovered for 4 min and serve with balls of banku.
