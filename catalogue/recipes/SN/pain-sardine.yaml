title: {fr: Pain sardine, en: Sardine baguette}
summary:
  fr: Sardines en boîte écrasées à l’oignon et à la moutarde, le casse-croûte du matin et des longs trajets.
  en: Tinned sardines mashed with onion and mustard, the snack for mornings and long journeys.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
art: {vessel: board, plating: pile, toppings: [sandwich tan, small_fish, onion]}
ingredients:
  - 1 onion | haché | chopped
  - 1 tbsp vinegar
  - 2 tin tinned_sardines
  - 2 tsp mustard
  - 2 pinch black_pepper
  - 1 baguette
steps:
  - fr: Laissez l’oignon perdre son feu 5 min dans le vinaigre.
    en: Let the onion lose its sting in the vinegar for 5 min.
  - fr: Ajoutez les sardines à demi égouttées, la moutarde et le poivre, et écrasez à la fourchette.
    en: Add the half-drained sardines, mustard and pepper, and mash with a fork.
  - fr: Garnissez-en la baguette et appuyez pour que la mie boive le jus.
    en: Fill the baguette and press so that the crumb soaks up the juices.
