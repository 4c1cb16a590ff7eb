title: {fr: Bakoula, en: Bakoula}
aliases: [beqoula, khobiza, salade de mauve, بقولة, خبيزة]
summary:
  fr: Mauve sauvage à la vapeur, revenue avec olives et citron confit, l’entrée de la fin de l’hiver.
  en: Steamed wild mallow fried with olives and preserved lemon, the starter of late winter.
type: starter
servings: 4
minutes: 45
frequency: sometimes
keeps: 3
freezes: true
art: {vessel: plate, plating: pool, sauce: leafy dark_green, toppings: [olive purple, lime yellow]}
ingredients:
  - 2 bunch mallow
  - 1 bunch fresh_coriander
  - 4 clove garlic | en chemise | unpeeled
  - 2 tsp paprika
  - 1.5 tsp cumin
  - 0.5 preserved_lemon | en lanières | in strips
  - 50 g green_olives optional
  - 0.5 lemon
  - 3 tbsp olive_oil
  - salt
steps:
  - fr: Lavez la mauve et la coriandre à grande eau et hachez-les avec leurs tiges tendres.
    en: Wash the mallow and coriander in plenty of water and chop them with their tender stalks.
  - fr: Cuisez-les 20 min à la vapeur avec l’ail, puis pressez-les pour les essorer.
    en: Steam them with the garlic for 20 min, then press out the moisture.
  - fr: Écrasez l’ail pelé dans l’huile chaude, ajoutez les feuilles, le paprika, le cumin et un peu de sel, et faites revenir 10 min.
    en: Crush the peeled garlic into the hot oil, add the greens, paprika, cumin and a little salt, and fry for 10 min.
  - fr: Mouillez du jus de citron et décorez d’olives et de citron confit.
    en: Moisten with the lemon juice and decorate with the olives and preserved lemon.
