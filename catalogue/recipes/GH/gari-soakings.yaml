title: {fr: Gari soakings, en: Gari soakings}
aliases: [soakings, gari délayé]
summary:
  fr: Gari, eau glacée, lait et arachides, l’en-cas sans cuisson de tous les pensionnaires.
  en: Gari, iced water, milk and peanuts, every boarder’s no-cook standby.
type: snack
servings: 4
minutes: 5
frequency: everyday
keeps: 0
art: {vessel: bowl, plating: pool, base: porridge cream, toppings: [peanut, ice]}
ingredients:
  - 180 g gari
  - 700 ml water | glacée | ice-cold
  - 40 g milk_powder
  - 40 g sugar
  - 50 g roasted_peanuts optional
steps:
  - fr: Mélangez à sec le gari, le lait en poudre et le sucre dans les bols.
    en: Mix the gari, milk powder and sugar dry in the bowls.
  - fr: Versez l’eau glacée et remuez.
    en: Pour on the iced water and stir.
  - fr: Ajoutez les arachides et mangez tout de suite, avant que le gari ne gonfle.
    en: Add the peanuts and eat at once, before the gari swells.
