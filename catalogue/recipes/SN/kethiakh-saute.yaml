title: {fr: Kéthiakh sauté aux oignons, en: Kethiakh fried with onions}
aliases: [keccax sauté]
summary:
  fr: Sardinelle braisée et séchée, émiettée dans des oignons au citron vert, un dîner de fin de mois mangé avec du pain.
  en: Smoke-dried sardinella crumbled into onions and lime, an end-of-the-month supper eaten with bread.
type: main
meals: [dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
starch: {side: sn-pain, dish: {fr: Kéthiakh sauté aux oignons, en: Kethiakh fried with onions}, alternatives: [sn-riz-blanc]}
art: {vessel: enamel, plating: beside, base: baguette, sauce: onion caramel, toppings: [smoked_fish, lime]}
ingredients:
  - 200 g kethiakh
  - 3 onion
  - 1 green_chilli optional
  - 2 lime
  - 3 tbsp vegetable_oil
  - 0.5 tsp black_pepper
  - 1.5 baguette for_starch
steps:
  - fr: Couvrez le kéthiakh d’eau bouillante et laissez-le dessaler 6 min, le temps d’émincer les oignons et le piment.
    en: Cover the kethiakh with boiling water and let it shed its salt for 6 min, while you slice the onions and chilli.
  - fr: Faites blondir oignons et piment 10 min dans l’huile, à feu moyen.
    en: Fry the onions and chilli in the oil for 10 min over medium heat, until pale gold.
  - fr: Pendant ce temps, égouttez le poisson, ôtez peau et arêtes, rincez la chair et pressez-la en l’émiettant.
    en: Meanwhile, drain the fish, pick out skin and bones, rinse the flesh and squeeze it as you crumble it.
  - fr: Jetez-le dans la poêle et faites-le sauter 6 min, jusqu’à ce que les miettes accrochent un peu.
    en: Tip it into the pan and fry for 6 min, until the crumbs start to catch.
  - fr: Poivrez et pressez les citrons verts par-dessus. Ne salez pas.
    en: Add the pepper and squeeze the limes over. It needs no further seasoning.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
