title: {fr: Chikwangue, en: Chikwangue}
aliases: [kwanga]
summary:
  fr: Le pain de manioc fermenté, acheté cuit dans ses feuilles, que l’on tranche à table.
  en: The fermented cassava loaf, bought cooked in its leaves and sliced at the table.
type: side
servings: 4
minutes: 15
frequency: everyday
keeps: 3
freezes: true
art: {vessel: leaf, plating: beside, base: sticks cream}
ingredients:
  - 4 cassava_stick | chikwangue achetée cuite | chikwangue, bought cooked
steps:
  - fr: Posez les bâtons de manioc, sans les ouvrir, dans un panier au-dessus d’eau bouillante et couvrez 10 min.
    en: Set the cassava sticks, unopened, in a basket above boiling water and cover for 10 min.
  - fr: Ôtez liens et feuilles, puis débitez la chikwangue en rondelles épaisses.
    en: Take off the ties and leaves, then slice the chikwangue thickly.
