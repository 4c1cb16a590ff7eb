title: {fr: Fumbwa, en: Fumbwa}
aliases: [mfumbwa]
summary:
  fr: Feuilles sauvages en fins rubans dans une sauce d’arachide au poisson fumé, la spécialité du Kongo-Central.
  en: Ribbons of wild leaves in a peanut and smoked fish sauce, the speciality of Kongo Central.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
freezes: true
starch: {side: cd-fufu-mais-manioc, dish: {fr: Fumbwa, en: Fumbwa}, alternatives: [cd-chikwangue, cm-plantains-bouillis, cd-fufu-de-manioc]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: leafy khaki orange, toppings: [smoked_fish]}
ingredients:
  - 200 g eru_leaves | émincées | shredded
  - 250 g smoked_catfish
  - 120 g peanut_paste
  - 2 tomato
  - 4 spring_onion
  - 2 tbsp palm_oil
  - 700 ml water
  - 160 g maize_flour for_starch
  - 160 g cassava_flour for_starch
  - salt
steps:
  - fr: Faites ramollir le silure fumé 10 min dans de l’eau bouillante, puis ôtez ses arêtes.
    en: Soften the smoked catfish in boiling water for 10 min, then remove its bones.
  - fr: Cuisez le fumbwa 15 min dans l’eau mesurée avec le poisson, les tomates et les oignons verts hachés.
    en: Cook the eru leaves for 15 min in the measured water with the fish and the chopped tomatoes and spring onions.
  - fr: Ajoutez la pâte d’arachide, l’huile de palme et du sel. Laissez mijoter 20 min en remuant, jusqu’à obtenir une sauce épaisse.
    en: Add the peanut butter, palm oil and salt. Simmer for 20 min, stirring, to a thick sauce.
  - fr: Pendant ce temps, cuisez la farine de maïs 10 min en bouillie dans trois fois son volume d’eau, puis ajoutez la farine de manioc et malaxez 5 min. Servez ce fufu en boules.
    en: Meanwhile, cook the maize flour to a porridge for 10 min in three times its volume of water, then add the cassava flour and work it for 5 min. Serve this fufu in balls.
    for_starch: true
