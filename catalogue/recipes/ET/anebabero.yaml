title: {fr: Anebabero, en: Anebabero}
aliases: [annebabero]
summary:
  fr: Injeras empilées avec du beurre pimenté et coupées en parts, pour accompagner le café du matin.
  en: Injera stacked with chilli butter and cut into wedges to go with morning coffee.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: sometimes
keeps: 0
goes_with: [et-buna]
art: {vessel: basket, plating: pile, toppings: [triangle rust], finish: spice}
ingredients:
  - 3 tbsp niter_kibbeh
  - 1 tbsp berbere
  - 4 injera | épaisses de préférence | thick if possible
  - salt
steps:
  - fr: Liquéfiez le niter kibbeh à feu doux et mêlez-y le berbéré et une pointe de sel.
    en: Melt the niter kibbeh gently and stir in the berbere and a touch of salt.
  - fr: Badigeonnez-en la face alvéolée des injeras et accolez-les par paires, en les pliant à la taille de votre poêle.
    en: Brush it over the holed side of the injera and press them together in pairs, folding to fit your pan.
  - fr: Chauffez à couvert 2 min par face, lustrez le dessus avec ce qui reste et découpez en triangles.
    en: Heat, covered, for 2 min a side, brush the top with what is left and cut into wedges.
