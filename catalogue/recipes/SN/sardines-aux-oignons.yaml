title: {fr: Sardines aux oignons, en: Tinned sardines with onions}
summary:
  fr: Des sardines en boîte, des oignons à la moutarde et du pain, un dîner vite fait avec ce que vend la boutique du coin.
  en: Tinned sardines, mustard onions and bread, a quick dinner from what the corner shop sells.
type: main
meals: [dinner]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
goes_with: [sn-kinkeliba]
starch: {side: sn-pain, dish: {fr: Sardines aux oignons, en: Tinned sardines with onions}, alternatives: [sn-riz-blanc]}
art: {vessel: enamel, plating: beside, base: baguette, sauce: onion gold, toppings: [small_fish, tomato]}
ingredients:
  - 2 tin tinned_sardines
  - 3 onion | émincés fin | thinly sliced
  - 2 tsp mustard
  - 1 tbsp vinegar
  - 2 pinch chilli_powder optional
  - 2 tomato | en rondelles | sliced
  - 1.5 baguette for_starch
  - salt
steps:
  - fr: Égouttez l’huile des sardines dans une poêle et faites-y tomber les oignons 7 min à feu moyen.
    en: Drain the oil from the sardines into a frying pan and wilt the onions in it over medium heat for 7 min.
  - fr: Assaisonnez de moutarde, de vinaigre, de piment et d’un peu de sel. Couchez les sardines dessus et laissez-les tiédir 2 min.
    en: Season with the mustard, vinegar, chilli and a little salt. Lay the sardines on top and let them warm for 2 min.
  - fr: Faites glisser dans le plat et entourez de tomates.
    en: Slide onto the dish and ring with the tomatoes.
  - fr: Servez avec des morceaux de baguette.
    en: Serve with pieces of baguette.
    for_starch: true
