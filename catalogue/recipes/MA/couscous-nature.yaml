title: {fr: Couscous nature, en: Plain couscous}
aliases: [couscous vapeur, steamed couscous, كسكس]
summary:
  fr: La graine seule, passée deux fois à la vapeur et beurrée, à arroser d’un bouillon ou d’une sauce.
  en: The grain on its own, steamed twice and buttered, ready for a broth or a sauce.
type: side
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
art: {vessel: clay, plating: beside, base: couscous, toppings: [butter]}
ingredients:
  - 360 g couscous
  - 1 tbsp olive_oil
  - 360 ml water | pour mouiller la graine | to moisten the grain
  - 0.75 tsp salt
  - 15 g butter
steps:
  - fr: Faites chauffer le bas d’un couscoussier à demi rempli. Dans un grand plat, frottez le couscous avec l’huile, arrosez-le de la moitié de l’eau et laissez-le gonfler 10 min.
    en: Put the half-filled base of a steamer on to boil. In a wide dish, rub the couscous with the oil, sprinkle with half the water and leave to swell for 10 min.
  - fr: Égrenez-le, versez-le dans le panier sans tasser et cuisez-le 15 min à découvert, à compter du moment où la vapeur le traverse.
    en: Break up the lumps, tip it loosely into the basket and cook uncovered for 15 min, counting from when the steam comes through.
  - fr: Reversez-le dans le plat, arrosez-le du reste de l’eau additionnée du sel et aérez-le à la fourchette jusqu’à ce qu’il ait tout bu.
    en: Tip it back into the dish, dissolve the salt in the rest of the water, sprinkle it over and fork through until it is all absorbed.
  - fr: Remettez-le 10 min à la vapeur, puis mêlez-y le beurre pour bien séparer les grains.
    en: Steam for another 10 min, then work in the butter so that the grains fall apart.
