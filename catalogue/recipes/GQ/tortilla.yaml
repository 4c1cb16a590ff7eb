title: {fr: Bocadillo de tortilla, en: Bocadillo de tortilla}
aliases: [pan con tortilla]
summary:
  fr: L’omelette aux pommes de terre laissée par l’Espagne, mise en sandwich avec du picante pour le matin à Malabo.
  en: The potato omelette left behind by Spain, put in a sandwich with picante for the morning in Malabo.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 30
art: {vessel: board, plating: pile, sauce: smooth red, toppings: [sandwich, potato]}
ingredients:
  - 5 egg
  - 2 potato
  - 1 onion
  - 3 tbsp vegetable_oil
  - 1 tsp chilli_paste
  - 1 baguette
  - salt
steps:
  - fr: Émincez très finement les pommes de terre et l’oignon et laissez-les fondre 14 min dans l’huile, à couvert.
    en: Slice the potatoes and onion very thinly and let them soften in the oil for 14 min, covered.
  - fr: Versez dessus les œufs battus avec du sel et cuisez 4 min à feu doux.
    en: Pour on the eggs, beaten with salt, and cook for 4 min over low heat.
  - fr: Retournez à l’aide d’une assiette et laissez prendre encore 3 min.
    en: Turn over with the help of a plate and let it set for 3 min more.
  - fr: Découpez en bandes et rangez-les dans la baguette avec la purée de piment.
    en: Cut into strips and lay them in the baguette with the chilli paste.
