title: {fr: Folong aux sardines fumées, en: Folong with smoked sardines}
aliases: [folon]
summary:
  fr: De l’amarante étuvée avec du poisson fumé et beaucoup d’oignon, un repas de semaine à Libreville.
  en: Amaranth stewed with smoked fish and plenty of onion, a weekday meal in Libreville.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
starch: {side: cm-baton-de-manioc, dish: {fr: Folong aux sardines fumées, en: Folong with smoked sardines}, alternatives: [cm-plantains-bouillis, ci-riz-blanc]}
art: {vessel: enamel, plating: beside, base: sticks cream, sauce: leafy dark_green, toppings: [smoked_fish]}
ingredients:
  - 700 g amaranth_leaves
  - 250 g smoked_fish | sardines | sardines
  - 2 onion
  - 1 tomato
  - 2 clove garlic
  - 1 scotch_bonnet optional
  - 3 tbsp vegetable_oil
  - 4 cassava_stick for_starch | achetés cuits | bought cooked
  - salt
steps:
  - fr: Trempez le poisson fumé 5 min dans de l’eau chaude, puis levez les filets sans peau ni arêtes. Effeuillez l’amarante et lavez-la plusieurs fois.
    en: Steep the smoked fish in hot water for 5 min, then lift off the fillets without skin or bones. Pick the amaranth leaves and wash them several times.
  - fr: Faites dorer les oignons et l’ail émincés 5 min dans l’huile, puis encore 4 min avec la tomate en dés et le poisson.
    en: Brown the sliced onions and garlic in the oil for 5 min, then for another 4 min with the diced tomato and the fish.
  - fr: Tassez les feuilles dessus avec le piment entier. Couvrez, laissez étuver 10 min à feu moyen, puis mélangez et salez.
    en: Press the leaves on top with the whole Scotch bonnet. Cover, stew for 10 min on medium heat, then mix and season.
  - fr: Pendant ce temps, passez les bâtons de manioc 10 min à la vapeur et déballez-les à côté du folong.
    en: Meanwhile, steam the cassava sticks for 10 min and unwrap them beside the folong.
    for_starch: true
