title: {fr: Pain-avocat, en: Bread and avocado}
aliases: [pain chargé avocat, bread and pear]
summary:
  fr: Baguette garnie d’avocat bien mûr et d’oignon, le petit-déjeuner de la saison des avocats.
  en: A baguette filled with ripe avocado and onion, breakfast in the avocado season.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
same_as: ci-pain-avocat
art: {vessel: board, plating: pile, toppings: [sandwich, avocado, tomato]}
ingredients:
  - 2 avocado | bien mûrs | fully ripe
  - 1 baguette
  - 0.5 onion
  - 1 tomato
  - 2 tsp vinegar
  - salt
steps:
  - fr: Émincez l’oignon et laissez-le 5 min dans le vinaigre avec du sel.
    en: Slice the onion and leave it for 5 min in the vinegar with salt.
  - fr: Partagez la baguette, ouvrez-la et écrasez la chair des avocats directement sur la mie.
    en: Divide and open the baguette and crush the avocado flesh straight on to the crumb.
  - fr: Ajoutez la tomate en rondelles et l’oignon avec son jus, puis refermez en appuyant.
    en: Add the sliced tomato and the onion with its juice, then press shut.
