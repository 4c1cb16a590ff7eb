title: {fr: Nkhwani wotendera, en: Nkhwani wotendera}
aliases: [mkhwani]
summary:
  fr: Feuilles de courge à la farine d’arachide, sans huile, l’accompagnement préféré du nsima au village.
  en: Pumpkin leaves with peanut flour and no oil, the village’s favourite relish for nsima.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
starch: {side: mw-nsima, dish: {fr: Nkhwani wotendera, en: Nkhwani wotendera}, alternatives: [tz-wali-mweupe]}
art: {vessel: calabash, plating: beside, base: ball, sauce: leafy green cream, toppings: [tomato]}
ingredients:
  - 220 ml water
  - 1.1 l water for_starch | pour le nsima | for the nsima
  - 310 g maize_flour for_starch
  - 550 g pumpkin_leaves | effilées, hachées | strung and chopped
  - 2 tomato | en dés | diced
  - 90 g peanut_flour
  - salt
steps:
  - fr: Faites tomber les feuilles de courge 4 min dans l’eau bouillante salée. Ajoutez les tomates et la poudre d’arachide.
    en: Wilt the pumpkin leaves for 4 min in the boiling salted water. Add the tomatoes and ground peanuts.
  - fr: Mélangez et laissez épaissir 12 min à feu doux, jusqu’à ce que les feuilles soient bien enrobées.
    en: Mix and let it thicken over low heat for 12 min, until the leaves are well coated.
  - fr: Pendant ce temps, délayez le tiers de la farine de maïs dans l’eau et faites frémir 12 min en remuant. Battez-y le reste 8 min, jusqu’à ce que le nsima soit lisse.
    en: Meanwhile, mix a third of the maize flour into the water and simmer for 12 min, stirring. Beat in the rest for 8 min, until the nsima is smooth.
    for_starch: true
