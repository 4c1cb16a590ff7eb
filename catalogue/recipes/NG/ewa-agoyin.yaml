title: {fr: Ewa agoyin, en: Ewa agoyin}
aliases: [ewa aganyin]
summary:
  fr: Niébé fondant sous une sauce presque noire d’oignon et de piment, vendu avec du pain dans les rues de Lagos.
  en: Meltingly soft beans under a near-black onion and chilli sauce, hawked with bread on Lagos streets.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 105
frequency: sometimes
keeps: 3
freezes: true
starch: {side: za-sliced-bread, dish: {fr: Ewa agoyin, en: Ewa agoyin}, alternatives: [ng-dodo, ng-boiled-yam]}
art: {vessel: enamel, plating: beside, base: mash tan, sauce: minced dark_brown red, toppings: [bread_slice]}
ingredients:
  - 320 g black_eyed_peas | brun (oloyin) de préférence | preferably brown (oloyin)
  - 3 red_onion
  - 10 dried_chilli
  - 1 red_pepper
  - 10 g ginger
  - 6 tbsp palm_oil
  - 8 slice sliced_bread for_starch
  - salt
steps:
  - fr: Donnez au niébé 10 min de forte ébullition dans beaucoup d’eau, puis 1 h 20 à couvert, à feu doux, jusqu’à ce qu’il soit très mou et presque sec.
    en: Boil the black-eyed beans hard for 10 min in plenty of water, then cook for 1 h 20 covered over low heat, until very soft and nearly dry.
  - fr: Pendant ce temps, ramollissez les piments séchés 20 min dans l’eau chaude et broyez-les avec le poivron, le gingembre et un tiers des oignons.
    en: Meanwhile, soften the dried chillies in hot water for 20 min and grind them with the red pepper, ginger and a third of the onions.
  - fr: Pendant ce temps, brunissez les autres oignons, émincés, 15 min dans l’huile de palme. Ajoutez la pâte pimentée, salez et remuez souvent 30 min à feu doux, jusqu’à obtenir une sauce sombre et granuleuse.
    en: Meanwhile, slice the other onions and brown them in the palm oil for 15 min. Add the ground mixture, season and stir often over low heat for 30 min, until dark and gritty.
  - fr: Salez le niébé, écrasez-le et creusez un puits pour la sauce.
    en: Salt and mash the beans and make a well for the sauce.
  - fr: Servez avec le pain de mie, qui tient lieu de cuillère.
    en: Serve with the bread, which does the work of a spoon.
    for_starch: true
