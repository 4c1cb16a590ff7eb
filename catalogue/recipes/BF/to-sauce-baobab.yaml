title: {fr: Tô aux feuilles fraîches de baobab, en: Tô with fresh baobab leaf sauce}
aliases: [sauce feuilles de baobab]
summary:
  fr: Les jeunes feuilles de baobab du début des pluies, pilées en sauce glissante pour le tô de petit mil.
  en: Young baobab leaves from the first rains, pounded into a slippery sauce for pearl millet tô.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
starch: {side: ml-to-de-mil, dish: {fr: Sauce aux feuilles fraîches de baobab, en: Fresh baobab leaf sauce}, alternatives: [bf-to-de-mais, bf-to-de-sorgho]}
art: {vessel: calabash, plating: beside, base: ball grey, sauce: leafy dark_green, toppings: [smoked_fish]}
ingredients:
  - 340 g millet_flour for_starch
  - 1.3 l water for_starch | pour le tô | for the tô
  - 250 g fresh_baobab_leaves
  - 80 g dried_fish
  - 1 onion | haché | chopped
  - 2 tbsp soumbala
  - 2 bird_chilli optional
  - 650 ml water | pour la sauce | for the sauce
  - salt
steps:
  - fr: Lavez le poisson séché, ôtez ses arêtes et faites-le bouillir 15 min dans l’eau de la sauce avec l’oignon et le soumbala.
    en: Wash and bone the dried fish and boil it for 15 min in the water for the sauce with the onion and locust beans.
  - fr: Pilez les feuilles de baobab fraîches avec les piments, ajoutez-les, salez et laissez mousser 20 min à découvert.
    en: Pound the fresh baobab leaves with the chillies, add them, season and let them froth uncovered for 20 min.
  - fr: Pendant ce temps, portez l’eau du tô à ébullition en y fouettant une poignée de farine de mil. Ajoutez le reste de farine en pluie et tournez 15 min à feu doux, jusqu’à obtenir un tô lisse.
    en: Meanwhile, whisk a handful of the millet flour into the water for the tô and bring to the boil. Sprinkle in the rest of the flour and stir for 15 min on low, to a smooth tô.
    for_starch: true
  - fr: Fouettez la sauce et présentez-la dans un bol.
    en: Whisk the sauce and serve it in a bowl.
