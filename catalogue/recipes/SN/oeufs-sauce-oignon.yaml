title: {fr: Œufs au plat sauce oignon, en: Fried eggs in onion sauce}
summary:
  fr: Des œufs cassés sur des oignons vinaigrés, le dîner de dépannage quand il ne reste rien de midi.
  en: Eggs cracked over vinegared onions, the fallback dinner when nothing is left from lunch.
type: main
meals: [breakfast, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 0
goes_with: [sn-kinkeliba]
starch: {side: sn-pain, dish: {fr: Œufs au plat sauce oignon, en: Fried eggs in onion sauce}, alternatives: [ma-frites]}
art: {vessel: skillet, plating: pool, sauce: onion gold, toppings: [poached_egg], finish: spice}
ingredients:
  - 4 onion | émincés fin | thinly sliced
  - 1.5 tbsp vegetable_oil
  - 2 tsp mustard
  - 1 tbsp vinegar
  - 6 egg
  - 2 pinch chilli_powder optional
  - 1 baguette for_starch
  - salt
steps:
  - fr: Faites tomber les oignons salés 10 min dans l’huile, à couvert, sur feu moyen.
    en: Cook down the salted onions in the oil, covered, over medium heat for 10 min.
  - fr: Ajoutez la moutarde, le vinaigre et un trait d’eau, et laissez dorer 4 min sans couvercle.
    en: Add the mustard, vinegar and a dash of water, and let them colour uncovered for 4 min.
  - fr: Ménagez des creux, cassez-y les œufs et laissez cuire à couvert 5 min, jusqu’à ce que les blancs soient pris.
    en: Make hollows, crack in the eggs and cook, covered, for 5 min, until the whites are set.
  - fr: Poudrez de piment.
    en: Dust with the chilli.
  - fr: Apportez la poêle à table avec la baguette.
    en: Bring the pan to the table with the baguette.
    for_starch: true
