title: {fr: Gari délayé, en: Gari in cold water}
summary:
  fr: Du gari gonflé à l’eau fraîche avec du sucre, du lait et des arachides, quand on n’allume pas le feu.
  en: Gari swollen in cold water with sugar, milk and peanuts, for when no fire is lit.
type: snack
meals: [breakfast]
servings: 4
minutes: 5
frequency: sometimes
keeps: 0
same_as: cm-tapioca-trempe
art: {vessel: bowl, plating: pool, base: porridge cream, toppings: [peanut]}
ingredients:
  - 220 g gari
  - 800 ml water | bien fraîche | well chilled
  - 3 tbsp sugar
  - 4 tbsp milk_powder optional
  - 80 g roasted_peanuts
steps:
  - fr: Partagez le gari, le sucre et le lait en poudre entre les bols et noyez-les avec l’eau.
    en: Share the gari, sugar and milk powder between bowls and flood with the water.
  - fr: Remuez, laissez gonfler 2 min et mangez à la cuillère avec les arachides.
    en: Stir, let it swell for 2 min and eat by the spoonful with the peanuts.
