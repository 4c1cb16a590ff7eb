title: {fr: Ubowa séchés, en: Dried ubowa}
aliases: [ubowa, bowa, dried mushroom relish]
summary:
  fr: Champignons séchés à la saison des pluies et ranimés en sauce le reste de l’année, charnus comme une viande.
  en: Mushrooms dried in the rains and revived in a gravy for the rest of the year, as chewy as meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: sometimes
keeps: 3
freezes: true
starch: {side: zm-nshima, dish: {fr: Ubowa séchés, en: Dried ubowa}, alternatives: [zm-nshima-ya-tute]}
art: {vessel: calabash, plating: beside, base: ball, sauce: chunky dark_brown, toppings: [mushroom]}
ingredients:
  - 90 g dried_mushrooms | du commerce | shop-bought
  - 500 ml water
  - 3 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 3 tomato | hachées | chopped
  - 1.2 l water for_starch | pour le nshima | for the nshima
  - 340 g maize_flour for_starch
  - salt
steps:
  - fr: Faites tremper les champignons séchés 25 min à l’eau chaude. Sortez-les à la main, pour laisser le sable au fond, et rincez-les.
    en: Soak the dried mushrooms in hot water for 25 min. Lift them out by hand, leaving the sand behind, and rinse them.
  - fr: Faites bouillir les champignons 30 min dans l’eau mesurée, salée, jusqu’à ce qu’ils soient souples et presque à sec.
    en: Boil the mushrooms in the measured water, salted, for 30 min, until pliant and nearly dry.
  - fr: Ajoutez l’huile, l’oignon et les tomates, et laissez mijoter 15 min, en une sauce sombre.
    en: Add the oil, onion and tomatoes, and simmer for 15 min, to a dark gravy.
  - fr: Pendant ce temps, faites frémir le tiers de la farine de maïs 10 min dans l’eau, puis montez le nshima avec le reste, en battant fort.
    en: Meanwhile, simmer a third of the maize flour in the water for 10 min, then build the nshima with the rest, beating hard.
    for_starch: true
