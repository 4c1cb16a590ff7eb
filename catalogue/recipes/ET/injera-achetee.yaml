title: {fr: Injera toute prête, en: Ready-made injera}
aliases: [injera achetée, bought injera]
summary:
  fr: Les galettes de teff achetées toutes faites, étalées sur le plateau commun et roulées pour saisir les sauces.
  en: Ready-made teff flatbreads, spread on the shared tray and rolled up for scooping stews.
type: side
servings: 4
minutes: 5
frequency: everyday
keeps: 2
freezes: true
art: {vessel: basket, plating: crown, base: flatbread, toppings: [roll beige]}
ingredients:
  - 6 injera | à température ambiante | at room temperature
steps:
  - fr: Tapissez un grand plateau d’une partie des injeras, alvéoles vers le haut, pour y déposer les sauces.
    en: Line a large tray with some of the injeras, holes upwards, ready for the stews.
  - fr: Roulez les autres, coupez-les en tronçons larges comme la main et rangez-les autour.
    en: Roll up the others, cut them into hand-wide lengths and set them round the edge.
