title: {fr: Kefta aux oignons et au citron, en: Kefta with onions and lemon}
aliases: [kefta bel basla, kefta mchermla, طاجين الكفتة بالبصلة]
summary:
  fr: Boulettes sans tomate, pochées dans une sauce jaune d’oignons et de citron pour un déjeuner de semaine.
  en: Meatballs without tomato, poached in a yellow onion and lemon sauce for a weekday lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 3
freezes: true
goes_with: [ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Kefta aux oignons et au citron, en: Kefta with onions and lemon}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: onion yellow, toppings: [meatball, lime yellow], finish: herbs}
ingredients:
  - 480 g minced_lamb
  - 3 onion | émincés fin | thinly sliced
  - 1 bunch fresh_coriander | hachée | chopped
  - 1.5 tsp cumin
  - 1 tsp ground_ginger
  - 0.5 tsp turmeric
  - 1 lemon
  - 15 g butter
  - 250 ml water
  - 380 g round_bread for_starch
  - 0.5 tsp salt | pour la sauce | for the sauce
  - 0.75 tsp salt | pour les boulettes | for the meatballs
steps:
  - fr: Faites mijoter les oignons 15 min à couvert avec le beurre, l’eau, le gingembre, le curcuma et du sel.
    en: Simmer the onions, covered, for 15 min with the butter, water, ginger, turmeric and salt.
  - fr: Pendant ce temps, assaisonnez l’agneau haché de cumin, de sel et de la moitié de la coriandre, et façonnez de petites boulettes.
    en: Meanwhile, season the minced lamb with the cumin, salt and half the coriander, and shape small meatballs.
  - fr: Pochez-les 15 min dans les oignons, à découvert, jusqu’à ce qu’elles soient cuites et la sauce réduite.
    en: Poach them among the onions, uncovered, for 15 min, until they are cooked and the sauce reduced.
  - fr: Ajoutez le jus du citron et le reste de coriandre.
    en: Add the lemon juice and remaining coriander.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
