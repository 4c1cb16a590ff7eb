title: {fr: Sauce djoumblé, en: Djoumblé sauce}
aliases: [djoumgblé, sauce gombo sec]
summary:
  fr: Sauce brune au gombo séché et à la viande fumée, spécialité baoulé servie sur du riz.
  en: A brown sauce of dried okra and smoked meat, a Baoulé speciality served over rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce djoumblé, en: Djoumblé sauce}, alternatives: [ci-foutou-igname-nature, ci-placali-nature, ci-kabato-nature]}
art: {vessel: calabash, plating: beside, base: rice, sauce: smooth dark_brown red, toppings: [meat, chilli]}
ingredients:
  - 50 g dried_okra | en poudre | ground
  - 350 g smoked_beef | en morceaux | in pieces
  - 2 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 1 tbsp ground_crayfish
  - 2 tbsp palm_oil
  - 1.2 l water
  - 320 g rice for_starch
  - salt
steps:
  - fr: Lavez le bœuf fumé à l’eau chaude, puis faites-le revenir 5 min dans l’huile de palme.
    en: Wash the smoked beef in hot water, then fry it in the palm oil for 5 min.
  - fr: Mouillez avec l’eau, ajoutez les tomates, l’oignon et le piment entiers et cuisez 40 min à couvert.
    en: Pour in the water, add the whole tomatoes, onion and Scotch bonnet and cook, covered, for 40 min.
  - fr: Écrasez les légumes et remettez-les dans le bouillon avec la poudre de crevettes. Goûtez, puis salez.
    en: Mash the vegetables and stir them back in with the ground crayfish. Taste before adding salt.
  - fr: Versez le gombo séché en pluie en fouettant. Laissez épaissir 18 min à petit feu, sans couvrir, car la sauce déborde vite.
    en: Whisk in the dried okra in a thin stream. Let it thicken on low for 18 min, uncovered, as it boils over easily.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert et à feu doux, dans une fois et demie son volume d’eau salée, puis nappez-le de djoumblé.
    en: Meanwhile, cook the rice, covered, for 18 min on low in one and a half times its volume of salted water, then spoon the djoumblé over it.
    for_starch: true
