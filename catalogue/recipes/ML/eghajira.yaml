title: {fr: Eghajira, en: Eghajira}
aliases: [aghajira, eghale]
summary:
  fr: Boisson épaisse des fêtes touarègues, de mil, de dattes et de fromage pilés, bue à la louche.
  en: The thick drink of Tuareg festivals, of pounded millet, dates and cheese, drunk from a ladle.
type: drink
servings: 6
minutes: 45
art: {vessel: calabash, plating: pool, sauce: creamy tan, toppings: [date]}
ingredients:
  - 140 g millet
  - 18 dates | dénoyautées | stoned
  - 50 g hard_cheese | bien sec, type takamart | very dry, such as takamart
  - 1.1 l water | froide | cold
steps:
  - fr: Grillez le mil 6 min à la poêle, puis broyez-le finement.
    en: Toast the millet in a pan for 6 min, then grind it fine.
  - fr: Pilez-le avec le fromage et les dattes jusqu’à une poudre grasse et homogène.
    en: Pound it with the cheese and dates to an even, slightly sticky powder.
  - fr: Ajoutez l’eau petit à petit en fouettant et laissez reposer 20 min au frais avant de boire.
    en: Whisk in the water little by little and rest somewhere cool for 20 min before drinking.
