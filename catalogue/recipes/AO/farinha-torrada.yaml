title: {fr: Farine de manioc grillée, en: Toasted cassava meal}
aliases: [farinha musseque, farinha de mandioca]
summary:
  fr: Semoule de manioc passée à la poêle, que chacun répand sur ses haricots ou sa sauce.
  en: Cassava meal turned in a pan, which everyone scatters over their beans or sauce.
type: side
servings: 4
minutes: 10
frequency: everyday
keeps: 7
art: {vessel: calabash, plating: pool, base: couscous cream}
ingredients:
  - 240 g gari | farinha musseque | farinha musseque
steps:
  - fr: Remuez le gari 4 min dans une grande poêle sèche, à feu moyen, jusqu’à ce qu’il sente le grillé.
    en: Stir the gari in a large dry pan over medium heat for 4 min, until it smells toasted.
  - fr: Versez-le aussitôt dans un bol, pour qu’il ne brûle pas, et posez-le sur la table.
    en: Tip it straight into a bowl, so that it does not burn, and set it on the table.
