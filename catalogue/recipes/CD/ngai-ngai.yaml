title: {fr: Ngai-ngai, en: Ngai-ngai}
aliases: [ngaï ngaï, oseille au poisson]
summary:
  fr: Oseille fondue en purée acide à l’huile de palme avec du poisson fumé, pour réveiller le fufu du soir.
  en: Roselle leaves melted to a sour purée with palm oil and smoked fish, to liven up the evening fufu.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
starch: {side: cd-fufu-de-manioc, dish: {fr: Ngai-ngai, en: Ngai-ngai}, alternatives: [cd-fufu-mais-manioc, cd-chikwangue]}
art: {vessel: calabash, plating: beside, base: ball beige, sauce: leafy khaki red, toppings: [smoked_fish]}
ingredients:
  - 500 g sorrel_leaves
  - 250 g smoked_fish
  - 1 onion | haché | chopped
  - 4 spring_onion
  - 1 scotch_bonnet optional
  - 3 tbsp palm_oil
  - 300 g cassava_flour for_starch
  - salt
steps:
  - fr: Faites bouillir les feuilles d’oseille 6 min, jusqu’à ce qu’elles brunissent. Jetez l’eau et écrasez-les.
    en: Boil the sorrel leaves for 6 min, until they turn brownish. Pour off the water and mash them.
  - fr: Faites revenir l’oignon et les oignons verts 4 min dans l’huile de palme, avec le poisson fumé débarrassé de ses arêtes.
    en: Fry the onion and spring onions in the palm oil for 4 min, with the smoked fish freed of its bones.
  - fr: Ajoutez l’oseille, le piment entier, du sel et un peu d’eau, et laissez compoter 12 min.
    en: Add the sorrel, whole Scotch bonnet, salt and a little water, and stew for 12 min.
  - fr: Pendant ce temps, tournez la farine de manioc 8 min sur le feu avec une fois et demie son volume d’eau bouillante, jusqu’à obtenir une pâte élastique, à servir en boules.
    en: Meanwhile, stir the cassava flour over the heat for 8 min with one and a half times its volume of boiling water, to make an elastic dough, to serve in balls.
    for_starch: true
