title: {fr: Massa de mil, en: Millet masa}
aliases: [galettes de mil, wainar gero]
summary:
  fr: Galettes de mil surettes, poudrées d’arachide pimentée, que l’on achète sur le chemin de l’école.
  en: Sourish millet cakes dusted with spicy peanut, bought on the way to school.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
occasions: [iftar]
keeps: 1
same_as: bf-massa
advance:
  hours: 10
  fr: Délayez la farine de mil et la levure dans l’eau et laissez surir toute la nuit sous un couvercle.
  en: Mix the millet flour and yeast with the water and leave to sour overnight under a lid.
art: {vessel: calabash, plating: pile, toppings: [patty tan], finish: spice}
ingredients:
  - 250 g millet_flour
  - 0.5 tsp dried_yeast
  - 320 ml water
  - 3 tbsp vegetable_oil
  - 30 g kuli_kuli
  - 0.25 tsp chilli_powder optional
  - 0.5 tsp salt
steps:
  - fr: Salez la pâte et remuez-la ; elle doit napper la louche.
    en: Salt the batter and stir it; it should coat the ladle.
  - fr: Versez-en de petits ronds dans une poêle creusée d’alvéoles ou une poêle ordinaire, bien graissée d’huile. Cuisez 3 min de chaque côté, jusqu’à obtenir un bord croustillant.
    en: Pour small rounds into a dimpled or ordinary pan, well greased with the oil. Cook for 3 min on each side, until the rim is crisp.
  - fr: Écrasez le kuli-kuli avec le piment et roulez-y les galettes chaudes.
    en: Crush the kuli-kuli with the chilli powder and roll the hot cakes in it.
