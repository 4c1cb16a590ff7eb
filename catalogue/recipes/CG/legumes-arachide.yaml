title: {fr: Légumes à la pâte d’arachide, en: Greens in peanut sauce}
aliases: [légumes à la mouambe]
summary:
  fr: Amarante liée à la pâte d’arachide, ici sans le poisson fumé habituel, servie avec des safous et du manioc.
  en: Amaranth bound with peanut butter, here without the usual smoked fish, served with safous and cassava.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
freezes: true
starch: {side: cd-chikwangue, dish: {fr: Légumes à la pâte d’arachide, en: Greens in peanut sauce}, alternatives: [cd-fufu-de-manioc, cm-plantains-bouillis]}
art: {vessel: enamel, plating: beside, base: sticks, sauce: leafy khaki, toppings: [date purple]}
ingredients:
  - 600 g amaranth_leaves
  - 80 g peanut_paste
  - 1 tomato
  - 5 spring_onion
  - 250 ml water
  - 4 safou optional
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Faites bouillir 8 min l’eau, la pâte d’arachide, la tomate et les oignons verts hachés, en remuant.
    en: Boil the water, peanut butter and chopped tomato and spring onions for 8 min, stirring.
  - fr: Ajoutez l’amarante coupée, salez et laissez-la fondre 12 min dans la sauce.
    en: Add the cut amaranth, season and let it wilt in the sauce for 12 min.
  - fr: Pendant ce temps, couvrez les safous d’eau très chaude, hors du feu, et sortez-les après 5 min, dès qu’ils sont mous.
    en: Meanwhile, cover the safous with very hot water, off the heat, and take them out after 5 min, as soon as they are soft.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec les légumes.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the greens.
    for_starch: true
  - fr: Garnissez chaque assiette de légumes et de safou.
    en: Fill each plate with greens and safou.
