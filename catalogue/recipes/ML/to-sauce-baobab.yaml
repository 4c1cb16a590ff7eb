title: {fr: Tô dogon sauce baobab, en: Dogon tô with baobab sauce}
aliases: [tô sauce feuilles de baobab]
summary:
  fr: Tô de sorgho et sauce verte aux feuilles de baobab séchées, le quotidien du pays dogon, ici sans poisson séché.
  en: Sorghum tô with a green sauce of dried baobab leaves, daily fare in Dogon country, here without dried fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
starch: {side: bf-to-de-sorgho, dish: {fr: Sauce baobab, en: Baobab leaf sauce}, alternatives: [ml-to-de-mil, bf-to-de-mais]}
art: {vessel: calabash, plating: beside, base: ball tan, sauce: smooth dark_green, toppings: []}
ingredients:
  - 5 shallot
  - 2 tbsp soumbala
  - 2 dried_chilli optional
  - 650 ml water | pour la sauce | for the sauce
  - 35 g baobab_leaf_powder
  - 380 g sorghum_flour for_starch
  - 1.4 l water for_starch | pour le tô | for the tô
  - salt
steps:
  - fr: Pilez les échalotes, le soumbala et les piments et faites-les bouillir 10 min dans l’eau de la sauce, salée.
    en: Pound the shallots, locust beans and chillies and boil them for 10 min in the water for the sauce, salted.
  - fr: Fouettez-y la poudre de feuilles de baobab et laissez frémir 10 min, jusqu’à ce que la sauce soit gluante et lisse.
    en: Whisk in the baobab leaf powder and simmer for 10 min, until slippery and smooth.
  - fr: Pendant ce temps, chauffez l’eau du tô en y fouettant un quart de la farine de sorgho. À ébullition, incorporez le reste à la spatule de bois et tournez 15 min à feu doux.
    en: Meanwhile, heat the water for the tô, whisking in a quarter of the sorghum flour. Once it boils, beat in the remainder with a wooden spatula and stir for 15 min on low heat.
    for_starch: true
  - fr: Lissez la pâte dans un plat en bois, creusez-la et remplissez le creux de sauce.
    en: Smooth the paste into a wooden dish, hollow it and fill the hollow with sauce.
    for_starch: true
