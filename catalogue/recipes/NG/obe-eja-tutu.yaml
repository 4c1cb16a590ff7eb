title: {fr: Obe eja tutu, en: Obe eja tutu}
aliases: [fresh fish stew, ragoût de poisson frais]
summary:
  fr: Poisson frais poché dans une sauce rouge légère, comme on le mange le soir au bord de la lagune.
  en: Fresh fish poached in a light red stew, the way it is eaten of an evening by the lagoon.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
starch: {side: ng-white-rice, dish: {fr: Obe eja tutu, en: Obe eja tutu}, alternatives: [ng-eba, ng-amala, ng-poundo, ng-semo, ng-boiled-yam, ng-pounded-yam]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red, toppings: [fish_steak, onion]}
ingredients:
  - 800 g tilapia | écaillé, en tronçons | scaled, in steaks
  - 1 lime
  - 3 red_pepper
  - 3 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 10 g ginger
  - 3 tbsp palm_oil
  - 320 g rice for_starch
  - salt
steps:
  - fr: Frottez le tilapia de citron vert et de sel, puis rincez-le.
    en: Rub the tilapia with the lime and some salt, then rinse it.
  - fr: Mixez très finement poivrons, tomates, oignon, piment et gingembre avec assez d’eau pour obtenir un coulis. Cuisez-le 15 min avec l’huile de palme, à demi couvert.
    en: Blend the red peppers, tomatoes, onion, Scotch bonnet and ginger very finely with enough water to pour. Cook with the palm oil for 15 min, half covered.
  - fr: Salez, couchez-y le poisson et laissez frémir 12 min. Faites tourner la marmite par les anses au lieu de remuer.
    en: Season, lay in the fish and simmer for 12 min. Swirl the pot by its handles rather than stirring.
  - fr: Pendant ce temps, cuisez le riz 15 min à l’eau bouillante salée. Égouttez-le et noyez-le de sauce, le poisson par-dessus.
    en: Meanwhile, cook the rice in boiling salted water for 15 min. Drain it and flood with stew, the fish on top.
    for_starch: true
