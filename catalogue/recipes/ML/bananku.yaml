title: {fr: Manioc à l’huile et aux échalotes, en: Cassava with shallot oil}
aliases: [bananku, banankou]
summary:
  fr: Manioc bouilli arrosé d’échalotes frites dans leur huile, un repas simple du sud du pays.
  en: Boiled cassava doused with fried shallots and their oil, a simple meal in the south of the country.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 1
art: {vessel: calabash, plating: crown, base: tubers, toppings: [onion caramel, tomato], finish: spice}
ingredients:
  - 1.1 kg cassava
  - 6 shallot | émincées | sliced
  - 3 tbsp vegetable_oil
  - 0.5 tsp chilli_powder optional
  - 2 tomato | en quartiers | in wedges
  - salt
steps:
  - fr: Ôtez au manioc son écorce et sa peau rose, fendez-le et retirez le cordon central.
    en: Peel off the cassava’s bark and pink underskin, split it and remove the core.
  - fr: Faites-le bouillir 30 min à découvert dans beaucoup d’eau salée, jusqu’à ce qu’il s’ouvre. Jetez l’eau.
    en: Boil it uncovered in plenty of salted water for 30 min, until it bursts open. Discard the water.
  - fr: Pendant ce temps, laissez les échalotes roussir 10 min dans l’huile, puis ajoutez le piment hors du feu.
    en: Meanwhile, let the shallots turn russet in the oil for 10 min, then add the chilli off the heat.
  - fr: Versez sur le manioc fumant et servez avec les tomates.
    en: Pour over the steaming cassava and serve with the tomatoes.
