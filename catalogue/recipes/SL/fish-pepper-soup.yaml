title: {fr: Pepe soup de poisson, en: Salone fish pepper soup}
summary:
  fr: Bouillon clair et ardent au vivaneau et au patmenji, le basilic local, servi le soir avec du pain.
  en: A clear, fiery broth of snapper and patmenji, the local basil, served in the evening with bread.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
occasions: [iftar]
keeps: 2
starch: {side: sn-pain, dish: {fr: Pepe soup de poisson, en: Salone fish pepper soup}, alternatives: [ci-riz-blanc, cm-manioc-bouilli]}
art: {vessel: bowl, plating: pool, sauce: clear gold, toppings: [fish_steak, potato, lime, chilli], finish: herbs}
ingredients:
  - 900 g red_snapper | en tronçons | cut into pieces
  - 400 g potato | pelées, en dés | peeled and diced
  - 2 onion
  - 2 scotch_bonnet
  - 5 sprig basil | patmenji si possible | patmenji if possible
  - 2 lime
  - 1.1 l water
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Pilez les oignons et les piments et faites-les bouillir 12 min dans l’eau salée avec les pommes de terre.
    en: Pound the onions and Scotch bonnets and boil in the salted water with the potatoes for 12 min.
  - fr: Pendant ce temps, frottez le vivaneau avec la moitié des citrons verts.
    en: Meanwhile, rub the snapper with half the limes.
  - fr: Ajoutez-le au bouillon avec le basilic et pochez 10 min, jusqu’à ce que la chair se détache de l’arête.
    en: Add it to the broth with the basil and poach for 10 min, until the flesh lifts from the bone.
  - fr: Pressez le reste des citrons verts dans la marmite.
    en: Squeeze the remaining lime into the pot.
  - fr: Servez avec les petits pains, à tremper dans le bouillon.
    en: Serve with the bread rolls, for dipping in the broth.
    for_starch: true
