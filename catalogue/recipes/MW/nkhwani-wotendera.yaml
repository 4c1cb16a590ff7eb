title: {fr: Nkhwani wotendera, en: Nkhwani wotendera}
aliases: [mkhwani]
summary:
  fr: Feuilles de courge à la farine d’arachide, sans huile, l’accompagnement préféré du nsima au village.
  en: Pumpkin leaves with peanut flour and no oil, the village’s favourite relish for nsima.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
art: {vessel: calabash, plating: beside, base: ball, sauce: leafy green cream, toppings: [tomato]}
ingredients:
  - 1.3 l water
  - 310 g maize_flour
  - 550 g pumpkin_leaves | effilées, hachées | strung and chopped
  - 2 tomato | en dés | diced
  - 90 g peanut_flour
  - salt
steps:
  - fr: Réservez le sixième de l’eau pour les feuilles. Délayez le tiers de la farine de maïs dans le reste et faites frémir 12 min en remuant.
    en: Keep a sixth of the water for the leaves. Mix a third of the maize flour into the rest and simmer for 12 min, stirring.
  - fr: Pendant ce temps, faites tomber les feuilles de courge 4 min dans l’eau réservée, salée. Ajoutez les tomates et la poudre d’arachide.
    en: Meanwhile, wilt the pumpkin leaves for 4 min in the reserved water, salted. Add the tomatoes and ground peanuts.
  - fr: Laissez-les s’épaissir 10 min à feu doux, le temps de battre le reste de la farine dans le nsima jusqu’à ce qu’il soit lisse.
    en: Let them thicken over low heat for 10 min, while you beat the remaining flour into the nsima until smooth.
