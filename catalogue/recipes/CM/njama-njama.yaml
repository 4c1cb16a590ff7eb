title: {fr: Njama-njama et couscous de maïs, en: Fufu corn and njama-njama}
aliases: [njama njama, jama jama, huckleberry]
summary:
  fr: Morelle sautée à la tomate et à l’huile rouge avec sa boule de maïs, le repas quotidien de Bamenda.
  en: Garden huckleberry leaves tossed with tomato and red oil beside corn fufu, Bamenda’s daily meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
art: {vessel: clay, plating: beside, base: ball cream, sauce: leafy dark_green, toppings: [tomato]}
ingredients:
  - 750 g nightshade_leaves | sans tiges ni baies | without stalks or berries
  - 3 tomato
  - 1 onion
  - 0.5 scotch_bonnet
  - 4 tbsp palm_oil
  - 320 g maize_flour
  - 1.1 l water
  - salt
steps:
  - fr: Versez la farine de maïs en pluie dans l’eau frémissante en fouettant. Couvrez et cuisez 20 min à feu doux, en écrasant régulièrement la pâte contre la paroi.
    en: Whisk the maize flour into the simmering water in a steady stream. Cover and cook for 20 min over low heat, pressing it regularly against the side of the pot.
  - fr: Pendant ce temps, faites bouillir les feuilles de morelle 10 min, puis égouttez-les bien.
    en: Meanwhile, boil the nightshade leaves for 10 min, then drain them well.
  - fr: Faites fondre l’oignon, les tomates et le piment hachés 7 min dans l’huile de palme.
    en: Cook down the chopped onion, tomatoes and Scotch bonnet in the palm oil for 7 min.
  - fr: Retournez les feuilles 3 min dans cette friture, salez et servez avec le couscous moulé en boules.
    en: Toss the leaves in this for 3 min, season and serve with the fufu shaped into balls.
