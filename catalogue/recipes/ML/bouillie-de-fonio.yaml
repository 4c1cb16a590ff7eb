title: {fr: Bouillie de fonio, en: Fonio porridge}
summary:
  fr: Une bouillie fine et vite cuite, au lait et au miel, pour le petit-déjeuner.
  en: A fine, quickly cooked porridge with milk and honey, for breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: sometimes
occasions: [suhoor]
keeps: 1
art: {vessel: bowl, plating: pool, base: porridge beige, toppings: [], finish: syrup}
ingredients:
  - 160 g fonio | précuit | precooked
  - 700 ml water
  - 400 ml milk
  - 3 tbsp honey
  - 1 pinch salt
steps:
  - fr: Rincez le fonio dans une passoire très fine et versez-le dans l’eau salée en ébullition.
    en: Rinse the fonio in a very fine sieve and pour it into the boiling salted water.
  - fr: Remuez 6 min à feu doux, puis ajoutez le lait et laissez reprendre 3 min.
    en: Stir on low heat for 6 min, then add the milk and let it thicken again for 3 min.
  - fr: Servez sans tarder, car il fige en refroidissant, avec le miel en filet.
    en: Serve promptly, as it sets on cooling, with the honey trickled over.
