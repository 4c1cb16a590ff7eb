title: {fr: Ramanonaka, en: Ramanonaka}
summary:
  fr: La version salée du mofo gasy, dorée au saindoux, prise au comptoir des gargotes à l’aube.
  en: The savoury version of mofo gasy, crisp with lard, eaten at street counters at dawn.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 45
frequency: everyday
keeps: 1
freezes: true
advance:
  hours: 8
  fr: Délayez la farine de riz et la levure dans l’eau et laissez fermenter sous un linge.
  en: Stir the rice flour and yeast into the water and leave to ferment under a cloth.
art: {vessel: enamel, plating: pile, toppings: [patty tan]}
ingredients:
  - 360 g rice_flour
  - 1 tsp dried_yeast
  - 420 ml water
  - 1 tsp salt
  - 50 g lard
steps:
  - fr: Fouettez la pâte levée avec le sel ; elle doit couler en ruban épais.
    en: Whisk the risen batter with the salt; it should run in a thick ribbon.
  - fr: Faites grésiller un peu de saindoux dans chaque alvéole d’un moule bien chaud.
    en: Get a little lard sizzling in each hollow of a hot dimpled pan.
  - fr: Versez la pâte et cuisez 4 min par face à feu moyen, jusqu’à ce que le pourtour soit frit et le centre moelleux.
    en: Pour in the batter and cook over medium heat for 4 min a side, until the rim is fried and the centre soft.
