title: {fr: Ligusha, en: Ligusha}
summary:
  fr: Corète sauvage et gombo en sauce glissante, cueillis après les pluies pour le repas du soir.
  en: Wild jute leaves and okra in a slippery relish, gathered after the rains for the evening meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
starch: {side: za-stywe-pap, dish: {fr: Ligusha, en: Ligusha}, alternatives: [bw-bogobe]}
art: {vessel: calabash, plating: beside, base: mash white, sauce: okra dark_green, toppings: [tomato]}
ingredients:
  - 350 g jute_leaves
  - 150 g okra
  - 2 tomato
  - 1 green_chilli optional
  - 1 pinch bicarbonate
  - 380 g maize_flour for_starch
  - salt
steps:
  - fr: Jetez la corète et les gombos en rondelles dans un peu d’eau bouillante avec le bicarbonate. Cuisez 8 min à découvert, en rabattant la mousse.
    en: Drop the jute leaves and sliced okra into a little boiling water with the bicarbonate. Cook uncovered for 8 min, beating down the froth.
  - fr: Pendant ce temps, faites une pâte épaisse avec la farine de maïs et le double de son volume d’eau bouillante, et gardez-la 20 min sur feu doux.
    en: Meanwhile, make a thick porridge from the maize flour and double its volume of boiling water, and keep it over low heat for 20 min.
    for_starch: true
  - fr: Ajoutez les tomates et le piment hachés, salez et laissez 5 min de plus.
    en: Add the chopped tomatoes and chilli, season and leave for 5 min longer.
  - fr: Servez dans de petits bols où tremper des bouchées de pâte.
    en: Serve in small bowls for dipping lumps of porridge.
    for_starch: true
