title: {fr: Fatta à la banane, en: Banana fatta}
aliases: [fata mouz, masoub]
summary:
  fr: Galette pilée avec des bananes et du miel, la douceur qui suit le poisson au four.
  en: Flatbread pounded with bananas and honey, the sweet that follows oven-roasted fish.
type: dessert
servings: 4
minutes: 15
frequency: sometimes
keeps: 0
art: {vessel: bowl, plating: pool, base: mash caramel, toppings: [banana], finish: syrup}
ingredients:
  - 2 pita | à la place de la galette yéménite | in place of Yemeni flatbread
  - 2 tbsp ghee
  - 3 banana | très mûres | very ripe
  - 2 tbsp honey
  - 1 pinch nigella optional
steps:
  - fr: Hachez les pitas en grosses miettes et faites-les blondir 4 min dans le ghee.
    en: Chop the pittas into coarse crumbs and toast them in the ghee for 4 min.
  - fr: Ajoutez les bananes et pilez 3 min sur feu doux, jusqu’à obtenir une masse moelleuse.
    en: Add the bananas and pound over low heat for 3 min, to a soft mass.
  - fr: Lissez dans un plat, nappez de miel, semez la nigelle et mangez chaud.
    en: Smooth into a dish, cover with the honey, scatter with the nigella and eat hot.
