title: {fr: Pain avocat, en: Avocado baguette}
summary:
  fr: Avocat écrasé à l’oignon dans du pain frais, le petit-déjeuner sans feu de la saison des pluies.
  en: Avocado mashed with onion in fresh bread, the no-cook breakfast of the rainy season.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
art: {vessel: board, plating: pile, toppings: [sandwich, avocado, tomato]}
ingredients:
  - 2 avocado
  - 0.5 onion
  - 1 tomato
  - 2 tsp vinegar
  - 300 g baguette
  - salt
steps:
  - fr: Hachez l’oignon et rincez-le pour l’adoucir.
    en: Chop the onion and rinse it to take the edge off.
  - fr: Écrasez grossièrement les avocats avec l’oignon, le vinaigre et du sel.
    en: Roughly mash the avocados with the onion, vinegar and salt.
  - fr: Fendez la baguette, garnissez-la généreusement, ajoutez de fines tranches de tomate et coupez en parts.
    en: Split the baguette, fill it thickly, add thin slices of tomato and cut into portions.
