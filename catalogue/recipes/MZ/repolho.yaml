title: {fr: Chou aux sardines, en: Cabbage with sardines}
aliases: [repolho com sardinha, repolho refogado]
summary:
  fr: Chou revenu à la tomate, enrichi d’une boîte de sardines, le dîner que l’on improvise en rentrant.
  en: Cabbage fried with tomato and enriched with tinned sardines, the dinner you improvise on getting home.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
starch: {side: mz-xima, dish: {fr: Chou aux sardines, en: Cabbage with sardines}, alternatives: [tz-wali-mweupe]}
art: {vessel: enamel, plating: beside, base: ball, sauce: chunky orange, toppings: [cabbage, small_fish]}
ingredients:
  - 2 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 2 clove garlic | écrasé | crushed
  - 3 tomato | en dés | diced
  - 600 g cabbage | en fines lanières | finely shredded
  - 2 tin tinned_sardines
  - 1.1 l water for_starch | pour la xima | for the xima
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Faites revenir l’oignon, l’ail et les tomates 6 min dans l’huile.
    en: Fry the onion, garlic and tomatoes together in the oil for 6 min.
  - fr: Ajoutez le chou et peu de sel, couvrez et laissez-le fondre 10 min.
    en: Add the cabbage and not much salt, cover and let it soften for 10 min.
  - fr: Pendant ce temps, délayez la farine de maïs dans l’eau froide et remuez sur le feu 20 min, jusqu’à obtenir une xima épaisse.
    en: Meanwhile, mix the maize flour with the cold water and stir over the heat for 20 min, to a thick xima.
    for_starch: true
  - fr: Posez les sardines égouttées sur le chou, chauffez 3 min et mélangez en les gardant en gros morceaux.
    en: Lay the drained sardines on the cabbage, heat for 3 min and mix, keeping them in large flakes.
