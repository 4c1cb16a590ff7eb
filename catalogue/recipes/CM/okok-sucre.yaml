title: {fr: Okok sucré, en: Sweet okok}
aliases: [okok, okok beti, okok eton]
summary:
  fr: Feuilles de gnetum pilées, arachide grillée et jus de noix de palme, le plat sucré du Centre que l’on mange avec du manioc.
  en: Pounded gnetum leaves, roasted peanut and palm nut juice, the sweetened dish of the Centre, eaten with cassava.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
keeps: 3
freezes: true
starch: {side: cm-manioc-bouilli, dish: {fr: Okok sucré, en: Sweet okok}, alternatives: [cm-baton-de-manioc]}
art: {vessel: clay, plating: beside, base: tubers white, sauce: leafy dark_brown orange}
ingredients:
  - 200 g eru_leaves | coupées très fin | very finely cut
  - 300 g palm_nut_pulp
  - 120 g roasted_peanuts
  - 3 tbsp sugar
  - 800 ml water
  - 1 kg cassava for_starch
steps:
  - fr: Pilez les feuilles d’okok au mortier, ou passez-les brièvement au robot, pour casser leurs fibres.
    en: Pound the eru leaves in a mortar, or pulse them briefly, to break their fibres.
  - fr: Portez à ébullition la pulpe de noix de palme avec l’eau, jetez-y les feuilles et cuisez 25 min à feu moyen.
    en: Bring the palm nut pulp and water to the boil, drop in the leaves and cook for 25 min over medium heat.
  - fr: Écrasez les arachides en pâte, détendez-la avec une louche de sauce et versez-la dans la marmite.
    en: Grind the peanuts to a paste, slacken it with a ladle of sauce and pour it into the pot.
  - fr: Ajoutez le sucre et laissez réduire 30 min à feu doux en remuant, jusqu’à ce que l’huile perle à la surface.
    en: Add the sugar and reduce for 30 min over low heat, stirring, until oil beads on the surface.
  - fr: Pendant ce temps, épluchez le manioc, ôtez sa fibre centrale et faites-le bouillir 30 min, jusqu’à ce qu’il se fende. Égouttez-le et servez avec l’okok.
    en: Meanwhile, peel the cassava, remove its woody core and boil for 30 min, until it splits. Drain and serve with the okok.
    for_starch: true
