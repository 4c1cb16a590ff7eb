title: {fr: Gari délayé, en: Soaked gari}
aliases: [délayé]
summary:
  fr: Gari dans l’eau glacée avec sucre et arachides, l’en-cas sans feu de tous les étudiants.
  en: Gari in iced water with sugar and peanuts, every student’s no-cook snack.
type: snack
servings: 2
minutes: 5
art: {vessel: bowl, plating: pool, base: porridge cream, toppings: [peanut, ice]}
ingredients:
  - 100 g gari | fin et croquant (sohoui) | fine and crisp (sohoui)
  - 400 ml water | très froide | very cold
  - 2 tbsp sugar
  - 2 tbsp milk_powder
  - 40 g roasted_peanuts
  - 4 ice
steps:
  - fr: Rincez le gari d’un peu d’eau et jetez les fibres qui flottent.
    en: Rinse the gari with a little water and pour off the fibres that float.
  - fr: Ajoutez l’eau froide, le sucre, le lait en poudre et les glaçons.
    en: Add the cold water, sugar, milk powder and ice.
  - fr: Jetez-y les arachides grillées et mangez tout de suite, avant que le gari n’ait tout bu.
    en: Toss in the roasted peanuts and eat straight away, before the gari drinks it all.
