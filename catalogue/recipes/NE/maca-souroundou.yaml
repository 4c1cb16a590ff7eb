title: {fr: Maca souroundou, en: Maca souroundou}
aliases: [macaroni au gras, maka]
summary:
  fr: Les macaronis au gras des villes nigériennes, cuits dans une seule marmite avec beaucoup d’oignon.
  en: The one-pot macaroni of Niger’s towns, cooked in its sauce with plenty of onion.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
same_as: bf-spaghetti-au-gras
art: {vessel: enamel, plating: pool, base: macaroni orange, toppings: [onion caramel]}
ingredients:
  - 380 g macaroni
  - 3 onion | émincés | sliced
  - 3 tbsp peanut_oil
  - 3 tomato | râpées | grated
  - 1 tbsp tomato_paste
  - 1 tsp curry_powder
  - 1 green_chilli optional
  - 900 ml water | bouillante | boiling
  - salt
steps:
  - fr: Dorez les oignons 7 min dans l’huile et prélevez-en un tiers pour la fin.
    en: Brown the onions in the oil for 7 min and take out a third for the end.
  - fr: Ajoutez aux autres les tomates, le concentré et le curry, et laissez sécher 4 min en remuant.
    en: Add the tomatoes, tomato purée and curry powder to the rest, and stir for 4 min to dry them out.
  - fr: Versez l’eau, salez, puis ajoutez les macaronis et le piment entier. Cuisez 12 min à demi couvert, en décollant le fond, jusqu’à ce que les pâtes soient tendres et la marmite presque sèche.
    en: Pour in the water, season, then add the macaroni and whole chilli. Cook half covered for 12 min, loosening the bottom, until the pasta is tender and the pot almost dry.
  - fr: Renversez dans le plat et couvrez des oignons réservés.
    en: Turn out into the dish and cover with the reserved onions.
