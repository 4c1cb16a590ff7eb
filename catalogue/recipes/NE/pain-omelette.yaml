title: {fr: Pain omelette du mai shayi, en: Tea seller’s omelette sandwich}
summary:
  fr: L’omelette à l’oignon violet que le vendeur de thé glisse dans une demi-baguette, matin et soir.
  en: The red onion omelette that the tea seller slides into half a baguette, morning and evening.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
same_as: ci-pain-omelette
art: {vessel: enamel, plating: pile, toppings: [sandwich, onion], finish: spice}
ingredients:
  - 6 egg
  - 1 red_onion | haché fin | finely chopped
  - 0.5 tsp salt
  - 2 tbsp peanut_oil
  - 1.5 baguette
  - 1 tsp suya_spice optional | yaji | yaji
steps:
  - fr: Secouez dans un gobelet fermé les œufs, l’oignon rouge et le sel. Coupez les baguettes en parts et ouvrez-les.
    en: Shake the eggs, red onion and salt together in a lidded cup. Cut the baguettes into portions and open them.
  - fr: Pour chaque part, versez un peu d’œuf dans un filet d’huile très chaude et cuisez 1 min de chaque côté, jusqu’à ce qu’il soit pris.
    en: For each portion, pour some egg into a little of the oil, very hot, and cook for 1 min on each side, until set.
  - fr: Ramassez l’omelette avec le pain, directement dans la poêle, et poudrez d’épices à suya.
    en: Pick the omelette up with the bread, straight from the pan, and dust with the suya spice.
