title: {fr: Makemba aux arachides, en: Makemba with peanuts}
aliases: [plantains bouillis aux arachides]
summary:
  fr: Plantains mûrs bouillis et arachides grillées à l’eau salée, un petit-déjeuner qui tient au corps.
  en: Boiled ripe plantains and brine-roasted peanuts, a filling breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: pile, toppings: [whole_plantain yellow, peanut]}
ingredients:
  - 4 ripe_plantain
  - 100 g raw_peanuts
  - 0.5 tsp salt
steps:
  - fr: Coupez les bouts des plantains et faites-les bouillir 20 min, jusqu’à ce que la peau s’ouvre.
    en: Trim the ends off the plantains and boil for 20 min, until the skins open.
  - fr: Pendant ce temps, mouillez les arachides d’un peu d’eau, salez-les et remuez-les 15 min dans une poêle sèche, jusqu’à ce que leur pellicule se détache.
    en: Meanwhile, wet the peanuts with a little water and the salt, and stir in a dry pan for 15 min, until their skins slip.
  - fr: Laissez-les devenir croquantes 5 min, puis croquez-en quelques-unes avec chaque bouchée de plantain pelé.
    en: Let them crisp for 5 min, then crunch a few with each bite of peeled plantain.
