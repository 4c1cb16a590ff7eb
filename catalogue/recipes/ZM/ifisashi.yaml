title: {fr: Ifisashi, en: Ifisashi}
aliases: [visashi, nshima na ifisashi]
summary:
  fr: Feuilles vertes cuites sous une couche d’arachides crues pilées, le grand plat sans viande servi avec le nshima.
  en: Greens cooked under a layer of pounded raw peanuts, the great meatless relish served with nshima.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
starch: {side: zm-nshima, dish: {fr: Ifisashi, en: Ifisashi}, alternatives: [zm-nshima-ya-tute, tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: leafy light_green cream, toppings: [peanut]}
ingredients:
  - 130 g raw_peanuts
  - 500 g chard | ciselées | shredded
  - 2 tomato | hachées | chopped
  - 1 onion | haché | chopped
  - 350 ml water
  - 1 l water for_starch | pour le nshima | for the nshima
  - 300 g maize_flour for_starch
  - salt
steps:
  - fr: Pilez les arachides et tamisez-les, en repilant ce qui reste, pour obtenir une poudre fine.
    en: Pound the peanuts and sift them, pounding again what is left, to get a fine meal.
  - fr: Superposez les blettes, les tomates, l’oignon et cette poudre avec du sel et l’eau. Faites bouillir 10 min sans remuer.
    en: Layer the chard, tomatoes, onion and this meal with salt and the water. Boil for 10 min without stirring.
  - fr: Mélangez alors et laissez 20 min à feu doux, jusqu’à ce que la sauce soit épaisse et douce.
    en: Now mix, and leave over low heat for 20 min, until the sauce is thick and sweet.
  - fr: Pendant ce temps, fouettez le tiers de la farine de maïs dans l’eau chaude, laissez bouillir 10 min, puis ajoutez le reste en battant 8 min. Détachez le nshima en ovales.
    en: Meanwhile, whisk a third of the maize flour into the hot water, boil for 10 min, then paddle in the remainder for 8 min. Scoop the nshima into oval lumps.
    for_starch: true
