title: {fr: Tô de maïs sauce gombo, en: Maize tô with okra sauce}
aliases: [saghbo, sagbo, tô]
summary:
  fr: Le plat national, une pâte de maïs acidulée au tamarin que l’on trempe chaque soir dans une sauce gluante.
  en: The national dish, a maize paste soured with tamarind and dipped each evening in a slippery sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
starch: {side: bf-to-de-mais, dish: {fr: Sauce gombo au poisson fumé, en: Okra and smoked fish sauce}, alternatives: [bf-to-de-sorgho, ml-to-de-mil, ci-riz-blanc]}
art: {vessel: calabash, plating: beside, base: ball white, sauce: okra green, toppings: [smoked_fish, okra]}
ingredients:
  - 360 g maize_flour for_starch
  - 20 g tamarind for_starch
  - 1.5 l water for_starch | pour le tô | for the tô
  - 350 g okra | en fines rondelles | thinly sliced
  - 120 g smoked_fish | émietté, sans arêtes | flaked, bones removed
  - 1 onion | haché | chopped
  - 1 tomato | hachée | chopped
  - 2 tbsp soumbala
  - 1 pinch potash
  - 500 ml water | pour la sauce | for the sauce
  - salt
steps:
  - fr: Frottez le tamarin dans l’eau du tô et filtrez. Délayez-y un tiers de la farine de maïs et faites bouillir 10 min en tournant.
    en: Rub the tamarind in the water for the tô and strain. Mix in a third of the maize flour and boil for 10 min, stirring.
    for_starch: true
  - fr: Ajoutez le reste de farine par poignées, en battant fort 12 min à feu doux. Versez dans un plat mouillé et laissez prendre.
    en: Add the remaining flour by the handful, beating hard for 12 min on low. Pour into a wet dish and leave to set.
    for_starch: true
  - fr: Faites bouillir l’eau de la sauce 10 min avec l’oignon, la tomate, le soumbala pilé, le poisson fumé et du sel.
    en: Boil the water for the sauce for 10 min with the onion, tomato, pounded locust beans, smoked fish and salt.
  - fr: Ajoutez les gombos et la potasse, cuisez 10 min à découvert et fouettez pour faire filer.
    en: Add the okra and potash, cook uncovered for 10 min and whisk until stretchy.
  - fr: Coupez le tô en parts et servez-le avec la sauce.
    en: Cut the tô into portions and serve it with the sauce.
    for_starch: true
