title: {fr: Sandwich de dinde à la plancha, en: Griddled turkey sandwich}
aliases: [sandwich bibi, sandwich dinde, سندويش بيبي]
summary:
  fr: Dés de dinde au curcuma sautés avec oignon et poivron, le casse-croûte des mahlabas à midi.
  en: Turmeric turkey tossed with onion and pepper, the lunchtime sandwich of corner dairies.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 0
goes_with: [ma-frites]
art: {vessel: board, plating: pile, toppings: [sandwich, pepper green, olive]}
ingredients:
  - 500 g turkey | escalope en petits dés | breast, finely diced
  - 2 onion | émincés | sliced
  - 1 green_pepper | en dés | diced
  - 40 g green_olives optional | en rondelles | sliced
  - 1 tsp turmeric
  - 1 tsp cumin
  - 2 tsp mustard
  - 2 tbsp vegetable_oil
  - 1.5 baguette
  - salt
steps:
  - fr: Mélangez la dinde avec la moutarde, le curcuma, le cumin et du sel.
    en: Toss the turkey with the mustard, turmeric, cumin and salt.
  - fr: Faites sauter les oignons et le poivron 6 min dans l’huile sur une plaque bien chaude.
    en: Fry the onions and green pepper in the oil for 6 min on a really hot griddle.
  - fr: Ajoutez la viande et retournez-la 8 min à la spatule, jusqu’à ce qu’elle soit dorée et cuite à cœur. Mêlez-y les olives.
    en: Add the meat and turn it with a spatula for 8 min, until golden and cooked through. Mix in the olives.
  - fr: Bourrez-en des tronçons de baguette et pressez-les 1 min sur la plaque.
    en: Pack into lengths of baguette and press them on the griddle for 1 min.
