title: {fr: Pain à l’avocat, en: Avocado baguette}
summary:
  fr: Baguette garnie d’avocat écrasé à l’oignon, préparée à la minute sur les trottoirs de Cotonou le matin.
  en: Baguette filled with avocado mashed with onion, made to order on Cotonou pavements in the morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
art: {vessel: board, plating: pile, toppings: [sandwich, avocado, tomato]}
ingredients:
  - 1.5 baguette
  - 2 avocado
  - 1 tomato
  - 0.5 red_onion
  - 2 tsp vinegar
  - 1 pinch black_pepper
  - salt
steps:
  - fr: Émincez l’oignon et laissez-le 5 min dans le vinaigre avec du sel.
    en: Slice the onion and leave it in the vinegar with some salt for 5 min.
  - fr: Écrasez-y les avocats à la fourchette, puis ajoutez la tomate en petits dés et le poivre.
    en: Fork the avocados into it, then add the finely diced tomato and the black pepper.
  - fr: Fendez les morceaux de baguette et bourrez-les de ce mélange.
    en: Split lengths of baguette and stuff them with the mixture.
