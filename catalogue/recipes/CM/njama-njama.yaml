title: {fr: Njama-njama et couscous de maïs, en: Fufu corn and njama-njama}
aliases: [njama njama, jama jama, huckleberry]
summary:
  fr: Morelle sautée à la tomate et à l’huile rouge avec sa boule de maïs, le repas quotidien de Bamenda.
  en: Garden huckleberry leaves tossed with tomato and red oil beside corn fufu, Bamenda’s daily meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
freezes: true
starch: {side: cm-couscous-de-mais-nature, dish: {fr: Njama-njama, en: Njama-njama}, alternatives: [cm-plantains-bouillis, cm-macabo-bouilli]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: leafy dark_green, toppings: [tomato]}
ingredients:
  - 750 g nightshade_leaves | sans tiges ni baies | without stalks or berries
  - 3 tomato
  - 1 onion
  - 0.5 scotch_bonnet optional
  - 4 tbsp palm_oil
  - 320 g maize_flour for_starch
  - 1.1 l water for_starch
  - salt
steps:
  - fr: Faites bouillir les feuilles de morelle 10 min, puis égouttez-les bien.
    en: Boil the nightshade leaves for 10 min, then drain them well.
  - fr: Pendant ce temps, versez la farine de maïs en pluie dans l’eau frémissante en fouettant. Couvrez et cuisez 20 min à feu doux, en écrasant régulièrement la pâte contre la paroi.
    en: Meanwhile, whisk the maize flour into the simmering water in a steady stream. Cover and cook for 20 min over low heat, pressing it regularly against the side of the pot.
    for_starch: true
  - fr: Faites fondre l’oignon, les tomates et le piment hachés 7 min dans l’huile de palme.
    en: Cook down the chopped onion, tomatoes and Scotch bonnet in the palm oil for 7 min.
  - fr: Retournez les feuilles 3 min dans cette friture et salez.
    en: Toss the leaves in this for 3 min and season.
  - fr: Moulez le couscous en boules et servez-le avec les feuilles.
    en: Shape the fufu into balls and serve with the greens.
    for_starch: true
