title: {fr: Tajine de poulet au citron confit, en: Chicken tagine with preserved lemon}
aliases: [djaj mqalli, poulet mqualli, poulet aux olives, طاجين الدجاج بالزيتون والحامض]
summary:
  fr: Poulet au safran, citron confit et olives dans une sauce d’oignons réduite, le classique des repas de famille.
  en: Saffron chicken with preserved lemon and olives in a reduced onion sauce, the classic family meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
goes_with: [ma-frites, ma-salade-marocaine, ma-zaalouk]
starch: {side: ma-pain-rond, dish: {fr: Tajine de poulet au citron confit, en: Chicken tagine with preserved lemon}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: onion gold, toppings: [drumstick, olive, lime yellow], finish: herbs}
ingredients:
  - 1 kg chicken | en morceaux | in pieces
  - 3 onion | hachés fin | finely chopped
  - 3 clove garlic
  - 1 preserved_lemon
  - 100 g green_olives
  - 0.5 bunch fresh_coriander
  - 2 tsp ground_ginger
  - 1 tsp turmeric
  - 0.5 tsp black_pepper
  - 1 pinch saffron
  - 3 tbsp olive_oil
  - 200 ml water
  - 400 g round_bread for_starch
  - salt
steps:
  - fr: Hachez la pulpe du citron confit avec l’ail et la coriandre. Ajoutez gingembre, curcuma, poivre, safran et très peu de sel, puis frottez-en le poulet.
    en: Chop the flesh of the preserved lemon with the garlic and coriander. Add the ginger, turmeric, pepper, saffron and very little salt, then rub it over the chicken.
  - fr: Étalez les oignons dans le tajine, posé sur un diffuseur, ou dans une cocotte. Ajoutez l’huile, posez le poulet dessus et laissez suer 15 min à feu moyen en le retournant.
    en: Spread the onions in the tagine, set on a heat diffuser, or in a casserole. Add the oil, lay the chicken on top and sweat for 15 min over medium heat, turning it.
  - fr: Versez l’eau sur le côté, couvrez et laissez mijoter 40 min, jusqu’à ce que le jus de la cuisse soit clair.
    en: Pour the water in at the side, cover and simmer for 40 min, until the thigh juices run clear.
  - fr: Ajoutez les olives rincées et l’écorce du citron en lanières. Faites réduire 12 min à découvert, le temps que les oignons compotent.
    en: Add the rinsed olives and the lemon rind in strips. Reduce, uncovered, for 12 min so that the onions turn jammy.
  - fr: Portez le tajine à table.
    en: Carry the tagine to the table.
  - fr: Saucez avec le pain.
    en: Mop up the sauce with the bread.
    for_starch: true
