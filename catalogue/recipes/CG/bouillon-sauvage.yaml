title: {fr: Bouillon sauvage, en: Bouillon sauvage}
aliases: [bouillon de poisson fumé]
summary:
  fr: Poisson fumé, crevettes séchées, gombos et koko bouillis ensemble sans friture, un bouillon pimenté que l’on mange avec du manioc.
  en: Smoked fish, dried shrimp, okra and koko boiled together with no frying, a peppery broth eaten with cassava.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
starch: {side: cd-chikwangue, dish: {fr: Bouillon sauvage, en: Bouillon sauvage}, alternatives: [cd-fufu-de-manioc, cm-plantains-verts-bouillis]}
art: {vessel: bowl, plating: pool, sauce: clear rust, toppings: [smoked_fish, okra, aubergine cream, cassava]}
ingredients:
  - 350 g smoked_catfish
  - 4 african_aubergine
  - 8 okra
  - 2 tomato
  - 1 onion
  - 60 g eru_leaves | koko émincé | shredded koko
  - 30 g dried_shrimp
  - 1 tbsp vegetable_oil
  - 1 scotch_bonnet optional
  - 1 l water | bouillante | boiling
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Faites tremper le silure fumé 10 min dans de l’eau tiède, puis cassez-le en gros morceaux en ôtant les arêtes.
    en: Soak the smoked catfish in warm water for 10 min, then break it into large pieces, removing the bones.
  - fr: Mettez-le dans l’eau bouillante avec les crevettes séchées rincées, les aubergines et l’oignon en quartiers, les tomates et le piment entiers. Cuisez 14 min.
    en: Put it in the boiling water with the rinsed dried shrimp, the quartered aubergines and onion, and the whole tomatoes and Scotch bonnet. Cook for 14 min.
  - fr: Repêchez les tomates et l’oignon, écrasez-les et remettez-les dans le bouillon.
    en: Lift out the tomatoes and onion, crush them and return them to the broth.
  - fr: Ajoutez les gombos en rondelles, les feuilles de koko et l’huile. Salez et laissez bouillir 10 min, jusqu’à ce que les gombos soient tendres.
    en: Add the sliced okra, eru leaves and oil. Season and boil for 10 min, until the okra is tender.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec le bouillon sauvage.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the bouillon sauvage.
    for_starch: true
