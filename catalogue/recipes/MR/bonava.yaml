title: {fr: Bonava, en: Bonava}
aliases: [banava, bénafa, banafé]
summary:
  fr: Mouton et pommes de terre mijotés avec des oignons, mangés au pain, surtout les soirs de ramadan.
  en: Mutton and potatoes cooked down with onions and eaten with bread, above all on Ramadan nights.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
occasions: [iftar]
keeps: 3
goes_with: [mr-zrig, mr-dattes-a-la-creme]
starch: {side: sn-pain, dish: {fr: Bonava, en: Bonava}, alternatives: [sn-riz-blanc]}
art: {vessel: enamel, plating: pool, sauce: onion gold, toppings: [meat, potato]}
ingredients:
  - 700 g lamb | en morceaux | in pieces
  - 1 tbsp vegetable_oil
  - 2 bay_leaf
  - 4 onion | émincés | sliced
  - 3 clove garlic | écrasé | crushed
  - 600 g potato | en gros cubes | in large cubes
  - 1 green_pepper | en lanières | in strips
  - 0.5 tsp black_pepper
  - 1 baguette for_starch
  - salt
steps:
  - fr: Mettez le mouton, l’huile, le laurier et du sel dans une marmite avec de l’eau à hauteur. Cuisez 50 min, jusqu’à ce que l’eau soit partie et que la viande se mette à frire.
    en: Put the lamb, oil, bay leaves and salt in a pot with water to cover. Cook for 50 min, until the water has gone and the meat starts to fry.
  - fr: Ajoutez les oignons et l’ail et laissez-les dorer 10 min dans ce gras.
    en: Add the onions and garlic and let them brown in that fat for 10 min.
  - fr: Ajoutez les pommes de terre, le poivron, le poivre et un peu d’eau. Laissez cuire à couvert 25 min à feu doux.
    en: Add the potatoes, green pepper, black pepper and a little water. Cook, covered, for 25 min on low heat.
  - fr: Servez dans un seul plat, la baguette tenant lieu de couverts.
    en: Serve in a single dish, with the baguette in place of cutlery.
    for_starch: true
