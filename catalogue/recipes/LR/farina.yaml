title: {fr: Farina au lait, en: Farina with milk}
summary:
  fr: La semoule de manioc grillée, mangée comme des céréales avec du lait, du sucre et des arachides.
  en: Parched cassava meal, eaten like cereal with milk, sugar and ground peas.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 8
frequency: everyday
keeps: 0
same_as: gh-gari-soakings
art: {vessel: bowl, plating: pool, base: porridge cream, toppings: [peanut]}
ingredients:
  - 240 g gari | farina | farina
  - 800 ml water | potable, fraîche | cool drinking water
  - 60 g milk_powder
  - 3 tbsp sugar
  - 60 g roasted_peanuts optional
steps:
  - fr: Fouettez le lait en poudre et le sucre dans l’eau.
    en: Whisk the milk powder and sugar into the water.
  - fr: Partagez le gari entre les bols, mouillez-le de ce lait et attendez 3 min qu’il s’attendrisse.
    en: Divide the gari among the bowls, wet it with this milk and wait 3 min for it to soften.
  - fr: Concassez les arachides grillées par-dessus.
    en: Crush the roasted peanuts over the top.
