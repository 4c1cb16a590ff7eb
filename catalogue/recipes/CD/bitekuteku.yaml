title: {fr: Bitekuteku, en: Bitekuteku}
aliases: [biteku teku, amarantes à l’aubergine]
summary:
  fr: Amarante étuvée avec de l’aubergine et de la ciboule, ici sans le poisson qu’on y ajoute souvent, servie avec du riz.
  en: Amaranth stewed with aubergine and spring onion, here without the fish that is often added, served with rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Bitekuteku, en: Bitekuteku}, alternatives: [cd-fufu-mais-manioc, cd-chikwangue]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy green orange, toppings: [aubergine]}
ingredients:
  - 600 g amaranth_leaves
  - 1 aubergine
  - 1 bunch spring_onion
  - 1 green_pepper
  - 2 clove garlic
  - 4 tbsp palm_oil
  - 300 g rice for_starch
  - salt
steps:
  - fr: Coupez l’aubergine en petits dés et faites-la revenir 8 min dans l’huile de palme avec le poivron, les oignons verts et l’ail hachés.
    en: Dice the aubergine small and fry it for 8 min in the palm oil with the chopped green pepper, spring onions and garlic.
  - fr: Ajoutez l’amarante lavée et hachée, salez, couvrez et laissez étuver 15 min.
    en: Add the washed, chopped amaranth, season, cover and stew for 15 min.
  - fr: Pendant ce temps, faites bouillir le riz 12 min dans beaucoup d’eau salée, égouttez-le et laissez-le sécher sous un couvercle jusqu’au moment de servir.
    en: Meanwhile, boil the rice for 12 min in plenty of salted water, drain and let it dry under a lid until you serve.
    for_starch: true
  - fr: Remuez vivement les légumes pour que l’aubergine se défasse et lie les feuilles.
    en: Stir the vegetables briskly so that the aubergine breaks up and binds the leaves.
