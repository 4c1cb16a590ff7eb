title: {fr: Meloui, en: Meloui}
aliases: [mlaoui marocain, malwi, ملوي]
summary:
  fr: Crêpe ronde roulée en escargot, dont on déroule la spirale au petit-déjeuner.
  en: A round pancake coiled like a snail, its spiral pulled apart at breakfast.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 95
frequency: sometimes
occasions: [iftar, suhoor]
keeps: 2
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: enamel, plating: pile, toppings: [round_pancake gold]}
ingredients:
  - 280 g fine_semolina
  - 170 g wheat_flour
  - 1 tsp salt
  - 1 tsp sugar
  - 270 ml water | tiède | warm
  - 45 g butter | mou | soft
  - 3 tbsp vegetable_oil
steps:
  - fr: Faites une pâte lisse avec la farine, presque toute la semoule, le sel, le sucre et l’eau. Pétrissez 10 min, formez de petites boules et laissez reposer 15 min.
    en: Make a smooth dough of the flour, nearly all the semolina, the salt, sugar and water. Knead for 10 min, shape into small balls and rest for 15 min.
  - fr: Avec l’huile, étalez chaque boule très finement et repliez-la en une longue bande étroite.
    en: Using the oil, spread each ball very thinly and fold it into a long narrow strip.
  - fr: Beurrez la bande, poudrez-la de semoule et enroulez-la en tirant légèrement. Dressez les rouleaux debout et attendez 15 min.
    en: Butter the strip, dust with semolina and roll it up, pulling slightly. Stand the coils on end and wait 15 min.
  - fr: Écrasez-les en galettes minces et dorez-les à la poêle 5 min en tout, à feu moyen, en les retournant, jusqu’à ce que les anneaux se dessinent.
    en: Press into thin rounds and brown in a frying pan over medium heat for 5 min in all, turning, until the rings stand out.
