title: {fr: Tapioca trempé, en: Soaked garri}
aliases: [tapioca sauveur, tapioca-arachides]
summary:
  fr: Gari, eau fraîche, sucre et arachides, le « sauveur » des étudiants à toute heure du jour.
  en: Gari, cold water, sugar and peanuts, the student’s “saviour” at any hour of the day.
type: snack
meals: [breakfast]
servings: 2
minutes: 5
frequency: sometimes
keeps: 0
art: {vessel: bowl, plating: pool, base: porridge yellow, toppings: [peanut]}
ingredients:
  - 120 g gari
  - 400 ml water | bien fraîche | well chilled
  - 2 tbsp sugar
  - 40 g roasted_peanuts
steps:
  - fr: Rincez rapidement le gari dans un bol et videz l’eau avec les fibres qui surnagent.
    en: Rinse the gari quickly in a bowl and tip away the water with the floating fibres.
  - fr: Versez l’eau fraîche, ajoutez le sucre et attendez 1 min.
    en: Pour on the chilled water, add the sugar and wait 1 min.
  - fr: Jetez-y les arachides et mangez avant que tout ne soit absorbé.
    en: Throw in the peanuts and eat before it all soaks up.
