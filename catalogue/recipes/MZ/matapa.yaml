title: {fr: Matapa, en: Matapa}
aliases: [mathapa, matapa com camarão]
summary:
  fr: Feuilles de manioc pilées à l’ail, cuites avec arachide, coco et crevettes, le plat emblématique du Mozambique.
  en: Cassava leaves pounded with garlic and cooked with peanut, coconut and prawns, Mozambique’s signature dish.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 110
festive: true
frequency: everyday
occasions: [ceremony]
keeps: 2
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Matapa, en: Matapa}, alternatives: [mz-xima]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy green, toppings: [prawn]}
ingredients:
  - 550 g cassava_leaves
  - 5 clove garlic
  - 180 g peanut_flour
  - 1 tin coconut_milk
  - 450 g prawns
  - 1 l water
  - 450 g rice for_starch
  - salt
steps:
  - fr: Pilez les feuilles de manioc avec l’ail jusqu’à obtenir une pâte humide.
    en: Pound the cassava leaves with the garlic to a wet paste.
  - fr: Faites-la bouillir dans l’eau 40 min, sans couvrir.
    en: Boil it in the water for 40 min, uncovered.
  - fr: Délayez la poudre d’arachide dans le lait de coco, versez, salez et laissez frémir 45 min à feu doux, en remuant souvent et en ajoutant de l’eau si le fond attache, jusqu’à ce que la sauce soit épaisse et vert tendre.
    en: Mix the ground peanuts into the coconut milk, pour in, season and simmer on low heat for 45 min, stirring often and adding water if it sticks, until the sauce is thick and soft green.
  - fr: Pendant ce temps, lavez le riz jusqu’à ce que l’eau soit claire et cuisez-le 18 min à couvert dans deux fois son volume d’eau salée.
    en: Meanwhile, wash the rice until the water runs clear and cook it, covered, for 18 min in twice its volume of salted water.
    for_starch: true
  - fr: Pochez les crevettes décortiquées 5 min dans la matapa.
    en: Poach the peeled prawns in the matapa for 5 min.
