title: {fr: Brisures de maïs, en: Cracked maize}
aliases: [gnègnèkini nature]
summary:
  fr: Du maïs concassé cuit en grains détachés, qui tient lieu de riz dans les campagnes maliennes.
  en: Cracked maize cooked to separate grains, which stands in for rice in the Malian countryside.
type: side
servings: 4
minutes: 45
frequency: everyday
keeps: 2
art: {vessel: calabash, plating: pool, base: couscous yellow}
ingredients:
  - 340 g maize_grits | grosse | coarse
  - 900 ml water
  - 0.5 tsp salt
steps:
  - fr: Brassez la semoule de maïs dans une bassine d’eau et videz le son qui surnage. Recommencez deux fois.
    en: Swirl the maize grits in a bowl of water and pour off the bran that floats. Do this twice more.
  - fr: Mettez-la dans l’eau mesurée, bouillante et salée. Cuisez 35 min sous un couvercle, au plus petit feu, en remuant une seule fois, puis égrenez.
    en: Put them into the measured water, boiling and salted. Cook under a lid on the lowest heat for 35 min, stirring only once, then fluff.
