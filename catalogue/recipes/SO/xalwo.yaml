title: {fr: Xalwo, en: Xalwo}
aliases: [halwo, xalwad]
summary:
  fr: Confiserie translucide et élastique à la cardamome, sans laquelle il n’y a ni noce ni Aïd.
  en: A translucent, chewy cardamom sweet, without which there is no wedding and no Eid.
type: dessert
servings: 12
minutes: 125
festive: true
frequency: sometimes
occasions: [eid_fitr, eid_adha, ceremony]
keeps: 7
goes_with: [so-shaah]
art: {vessel: plate, plating: pile, toppings: [square rust]}
ingredients:
  - 300 g sugar
  - 200 g brown_sugar
  - 120 g cornflour
  - 700 ml water
  - 110 g ghee
  - 2 tsp cardamom | moulue | ground
  - 0.5 tsp nutmeg
steps:
  - fr: Portez à ébullition le sucre, le sucre roux et les deux tiers de l’eau dans une marmite épaisse.
    en: Bring the sugar, brown sugar and two thirds of the water to the boil in a heavy pot.
  - fr: Versez la fécule délayée dans l’eau restante et tournez 15 min à feu moyen.
    en: Pour in the cornflour slaked in the remaining water and stir over medium heat for 15 min.
  - fr: Ajoutez le ghee petit à petit pendant 35 min, avec une longue cuillère, jusqu’à ce que la masse se détache et rende du gras.
    en: Add the ghee bit by bit over 35 min, using a long spoon, until the mass comes away and gives back fat.
  - fr: Parfumez de cardamome et de muscade, étalez dans un plat et coupez après 1 h.
    en: Flavour with the cardamom and nutmeg, spread in a dish and cut after 1 h.
