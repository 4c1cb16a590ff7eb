title: {fr: Isombe, en: Isombe}
aliases: [isombe n’ubugari]
summary:
  fr: Feuilles de manioc mijotées sur des os de bœuf et finies à l’arachide, le plat des dimanches rwandais avec l’ubugari.
  en: Cassava leaves simmered over beef bones and finished with peanut, Rwanda’s Sunday dish with ubugari.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 140
festive: true
frequency: everyday
keeps: 3
freezes: true
starch: {side: rw-ubugali, dish: {fr: Isombe, en: Isombe}, alternatives: [tz-wali-mweupe, rw-kawunga]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: leafy green, toppings: [meat]}
ingredients:
  - 700 g cassava_leaves | pilées | pounded
  - 600 g beef_on_bone
  - 200 g spinach
  - 4 african_aubergine
  - 2 leek
  - 1 green_pepper
  - 90 g peanut_flour
  - 4 tbsp palm_oil
  - 2 l water
  - 450 g cassava_flour for_starch
  - salt
steps:
  - fr: Mettez les feuilles de manioc et le bœuf dans l’eau, et laissez bouillir 45 min à découvert.
    en: Start the cassava leaves and beef in the water and let them boil uncovered for 45 min.
  - fr: Ajoutez les poireaux, le poivron, les aubergines et les épinards hachés menu, l’huile de palme et du sel. Laissez mijoter 1 h.
    en: Add the finely chopped leeks, green pepper, aubergines and spinach, the palm oil and salt. Simmer for 1 h.
  - fr: Versez la poudre d’arachide et remuez souvent pendant 20 min, jusqu’à ce que l’isombe pâlisse et épaississe.
    en: Pour in the ground peanuts and stir often for 20 min, until the isombe pales and thickens.
  - fr: Pendant ce temps, pétrissez à la spatule la farine de manioc dans une fois et demie son volume d’eau bouillante, 10 min sur le feu, et présentez cet ubugari en un seul dôme.
    en: Meanwhile, knead the cassava flour with a paddle in one and a half times its volume of boiling water, 10 min over the heat, and present this ubugari as a single dome.
    for_starch: true
