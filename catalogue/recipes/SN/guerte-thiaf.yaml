title: {fr: Guerté thiaf, en: Dry-roasted peanuts (thiaf)}
aliases: [gerte caaf, thiaf]
summary:
  fr: Arachides salées grillées dans leur peau, vendues en cornets et grignotées autour du thé.
  en: Salted peanuts roasted in their skins, sold in paper cones and nibbled over tea.
type: snack
servings: 8
minutes: 60
frequency: everyday
keeps: 7
goes_with: [sn-ataya]
art: {vessel: calabash, plating: pile, toppings: [peanut]}
ingredients:
  - 300 g raw_peanuts | avec leur peau | skins on
  - 1 tsp salt
  - 60 ml water
steps:
  - fr: Dissolvez le sel dans l’eau chaude, mouillez-en les arachides et faites-les sécher 30 min sur un plateau.
    en: Dissolve the salt in the hot water, wet the peanuts with it and dry them on a tray for 30 min.
  - fr: Remuez-les sans arrêt 18 min dans une marmite épaisse, à feu moyen-doux. Elles sont prêtes quand la peau glisse sur une graine blonde.
    en: Stir them constantly in a heavy pot over medium-low heat for 18 min. They are ready when the skin slips off a golden kernel.
  - fr: "Étalez-les 10 min : elles ne croquent qu’une fois refroidies."
    en: Spread them out for 10 min, as they only turn crunchy once cool.
