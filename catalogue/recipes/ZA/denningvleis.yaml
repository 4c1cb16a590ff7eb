title: {fr: Denningvleis, en: Denningvleis}
summary:
  fr: Agneau aigre-doux au tamarin, l’un des plus vieux plats de fête des Malais du Cap.
  en: Sweet-and-sour lamb with tamarind, one of the oldest feast dishes of the Cape Malays.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
festive: true
frequency: regional
occasions: [eid_fitr, ceremony]
keeps: 3
freezes: true
starch: {side: za-mashed-potato, dish: {fr: Denningvleis, en: Denningvleis}, alternatives: [za-yellow-rice, ci-riz-blanc]}
art: {vessel: plate, plating: beside, base: mash cream, sauce: onion dark_brown, toppings: [chop]}
ingredients:
  - 850 g lamb | jarret, en tranches | knuckle, sliced
  - 4 onion
  - 4 clove garlic
  - 40 g tamarind
  - 6 allspice | grains | berries
  - 4 cloves
  - 2 bay_leaf
  - 1 tbsp brown_sugar
  - 1 tbsp vegetable_oil
  - 1 kg potato for_starch
  - 0.25 tsp nutmeg for_starch
  - salt
steps:
  - fr: Caramélisez les oignons émincés 15 min dans l’huile. Couchez l’agneau dessus avec l’ail, le piment de la Jamaïque, les clous de girofle et le laurier.
    en: Caramelise the sliced onions in the oil for 15 min. Bed the lamb on them with the garlic, allspice, cloves and bay leaves.
  - fr: Salez, ajoutez un fond d’eau et laissez braiser 1 h 10 sous un couvercle lourd.
    en: Season, add a splash of water and braise under a heavy lid for 1 h 10.
  - fr: Délayez le tamarin dans un peu d’eau bouillante, passez-le sur la viande, ajoutez le sucre roux et faites réduire 20 min.
    en: Soften the tamarind in a little boiling water, strain it over the meat, add the brown sugar and reduce for 20 min.
  - fr: Pendant ce temps, cuisez les pommes de terre 20 min à l’eau et écrasez-les avec la muscade, pour recueillir la sauce.
    en: Meanwhile, boil the potatoes for 20 min and mash them with the nutmeg, to catch the sauce.
    for_starch: true
