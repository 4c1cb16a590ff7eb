title: {fr: Bredie de haricots verts, en: Green bean bredie}
aliases: [groenboontjiebredie]
summary:
  fr: Mouton, haricots verts et pommes de terre écrasés ensemble et bien poivrés, un déjeuner de ferme du Karoo.
  en: Mutton, green beans and potatoes crushed together with plenty of pepper, a Karoo farm lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 120
frequency: sometimes
keeps: 3
art: {vessel: pot, plating: pool, sauce: chunky khaki, toppings: [green_beans, meat, potato]}
ingredients:
  - 700 g lamb | poitrine, en morceaux | rib, in pieces
  - 600 g green_beans
  - 800 g potato
  - 1 onion
  - 1 tsp white_pepper
  - 0.25 tsp nutmeg
  - 300 ml water
  - salt
steps:
  - fr: Laissez le mouton dorer 12 min dans sa propre graisse avec l’oignon haché. Versez l’eau, salez et laissez cuire à couvert 55 min à feu doux.
    en: Let the lamb brown in its own fat for 12 min with the chopped onion. Pour in the water, season and cook, covered, for 55 min over low heat.
  - fr: Émincez les haricots verts en biais et posez-les sur la viande, avec les pommes de terre en gros dés.
    en: Slice the green beans on the diagonal and lay them on the meat with the potatoes in large dice.
  - fr: Cuisez 40 min à l’étouffée, jusqu’à ce que tout soit très tendre.
    en: Cook tightly covered for 40 min, until everything is very soft.
  - fr: Écrasez grossièrement les légumes dans le jus et relevez de poivre blanc et de muscade.
    en: Roughly crush the vegetables into the juices and sharpen with the white pepper and nutmeg.
