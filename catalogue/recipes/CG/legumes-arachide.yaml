title: {fr: Légumes verts à la mouambe, en: Greens in peanut mouambe}
aliases: [légumes à la pâte d’arachide]
summary:
  fr: Amarantes liées d’un peu de pâte d’arachide, avec des safous ramollis et du manioc, un dîner de saison des pluies.
  en: Amaranth bound with a little peanut butter, with softened safous and cassava, a rainy-season dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: enamel, plating: beside, base: sticks, sauce: leafy khaki, toppings: [date purple]}
ingredients:
  - 600 g amaranth_leaves
  - 80 g peanut_paste
  - 1 tomato
  - 5 spring_onion
  - 250 ml water
  - 4 safou
  - 4 cassava_stick
  - salt
steps:
  - fr: Faites bouillir 8 min l’eau, la pâte d’arachide, la tomate et les oignons verts hachés, en remuant.
    en: Boil the water, peanut butter and chopped tomato and spring onions for 8 min, stirring.
  - fr: Ajoutez l’amarante coupée, salez et laissez-la s’affaisser 12 min dans la sauce.
    en: Add the cut amaranth, season and let it sink into the sauce for 12 min.
  - fr: Pendant ce temps, couvrez les safous d’eau très chaude, hors du feu, et sortez-les après 5 min, dès qu’ils sont mous.
    en: Meanwhile, cover the safous with very hot water, off the heat, and take them out after 5 min, as soon as they are soft.
  - fr: Garnissez chaque assiette de légumes, de safou et de bâton de manioc.
    en: Fill each plate with greens, safou and cassava stick.
