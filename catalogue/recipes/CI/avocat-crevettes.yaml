title: {fr: Avocat aux crevettes, en: Avocado with prawns}
summary:
  fr: Demi-avocats garnis de crevettes en sauce cocktail, une entrée des repas de fête.
  en: Avocado halves filled with prawns in cocktail sauce, a starter for celebration meals.
type: starter
servings: 4
minutes: 20
frequency: rare
occasions: [christmas]
keeps: 0
art: {vessel: plate, plating: pool, base: salad, toppings: [avocado, prawn, lime]}
ingredients:
  - 2 avocado
  - 250 g prawns
  - 2 tbsp mayonnaise
  - 2 tsp ketchup
  - 1 lime
  - 1 pinch chilli_powder optional
  - 0.5 lettuce
  - salt
steps:
  - fr: Pochez les crevettes 3 min dans de l’eau salée, rafraîchissez-les et décortiquez-les.
    en: Poach the prawns in salted water for 3 min, cool them and peel.
  - fr: Liez-les avec la mayonnaise, le ketchup, le piment et la moitié du jus de citron vert.
    en: Bind them with the mayonnaise, ketchup, chilli powder and half the lime juice.
  - fr: Ouvrez les avocats, frottez-les du reste de jus, calez-les sur la laitue et remplissez leur creux de crevettes.
    en: Halve the avocados, rub with the remaining juice, settle them on the lettuce and fill the hollows with prawns.
