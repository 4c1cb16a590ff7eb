title: {fr: Hommos el-Cham, en: Hommos el-Sham}
aliases: [halabessa, حمص الشام, حلبسة]
summary:
  fr: Un verre de pois chiches dans un bouillon de tomate brûlant, bu la nuit sur les ponts du Nil.
  en: A glass of chickpeas in scalding tomato broth, sipped at night on the Nile bridges.
type: snack
servings: 6
minutes: 90
frequency: sometimes
keeps: 3
freezes: true
advance:
  hours: 10
  fr: Réhydratez les pois chiches dans beaucoup d’eau.
  en: Rehydrate the chickpeas in plenty of water.
art: {vessel: cup, plating: pool, sauce: clear red, toppings: [chickpeas, lime]}
ingredients:
  - 240 g chickpeas
  - 3 tomato
  - 1 onion
  - 5 clove garlic
  - 2 tsp cumin
  - 1 tsp chilli_powder optional
  - 3 lime
  - 2 l water
  - salt
steps:
  - fr: Égouttez les pois chiches, faites-les bouillir 10 min à gros bouillons dans l’eau, puis laissez-les frémir 40 min, jusqu’à ce qu’ils soient presque tendres.
    en: Drain the chickpeas, boil them hard in the water for 10 min, then simmer for 40 min, until almost tender.
  - fr: Mixez les tomates, l’oignon et l’ail, passez ce jus dans la marmite, salez et poursuivez 30 min.
    en: Blend the tomatoes, onion and garlic, strain this juice into the pot, season and go on for 30 min.
  - fr: Servez dans des verres épais avec une cuillère, chacun dosant le cumin, le piment et le citron vert.
    en: Serve in thick glasses with a spoon, everyone adding cumin, chilli and lime to taste.
