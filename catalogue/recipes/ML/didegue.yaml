title: {fr: Didèguè, en: Didegue}
aliases: [didégé, boulettes au miel]
summary:
  fr: Boulettes de farine de riz grillée, d’arachide et de miel, une friandise un peu piquante de Djenné et de sa région.
  en: Balls of toasted rice flour, peanut and honey, a slightly hot sweet from Djenné and its region.
type: snack
servings: 8
minutes: 30
frequency: regional
keeps: 7
art: {vessel: clay, plating: pile, toppings: [fritter tan]}
ingredients:
  - 160 g rice_flour
  - 120 g peanut_paste
  - 120 g honey
  - 0.5 tsp ground_ginger
  - 1 pinch chilli_powder optional
steps:
  - fr: Grillez la farine de riz 10 min à feu moyen-doux, sans cesser de remuer, jusqu’à ce qu’elle soit blonde.
    en: Toast the rice flour over medium-low heat for 10 min, stirring all the time, until straw-coloured.
  - fr: Pilez-la tiède avec la pâte d’arachide, le miel, le gingembre et le piment, jusqu’à ce que la masse devienne grasse et compacte.
    en: Pound it while warm with the peanut paste, honey, ginger and chilli, until the mass turns oily and compact.
  - fr: Serrez-la en boulettes dans le creux de la main et rangez-les dans une boîte fermée.
    en: Squeeze into balls in the hollow of your hand and store in a closed tin.
