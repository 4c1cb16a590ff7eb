title: {fr: Buka buka frit, en: Fried buka buka}
aliases: [buka fish, bukabuka]
summary:
  fr: Le poisson effilé du Tanganyika, ici du maquereau, fariné et frit, avec une sauce à l’oignon pour le nshima.
  en: Lake Tanganyika’s slender fish, mackerel here, floured and fried, with an onion gravy for the nshima.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 1
goes_with: [zm-kalembula]
starch: {side: zm-nshima, dish: {fr: Buka buka frit, en: Fried buka buka}, alternatives: [tz-wali-mweupe]}
art: {vessel: enamel, plating: beside, base: ball, sauce: onion rust, toppings: [fish_steak gold]}
ingredients:
  - 800 g mackerel | vidés, à défaut de buka buka | gutted, in place of buka buka
  - 3 tbsp wheat_flour
  - 1 tsp paprika
  - 1 tsp salt
  - 5 tbsp vegetable_oil
  - 2 onion | en anneaux | in rings
  - 3 tomato | râpées | grated
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 320 g maize_flour for_starch
steps:
  - fr: Coupez les maquereaux en deux, séchez-les et roulez-les dans la farine de blé mêlée de paprika et des trois quarts du sel.
    en: Cut the mackerel in two, dry them and roll in the wheat flour mixed with the paprika and three quarters of the salt.
  - fr: Poêlez-les dans l’huile 6 min par face, à feu moyen, jusqu’à ce que la croûte soit brune et la chair cuite à l’arête. Égouttez-les.
    en: Shallow-fry them in the oil for 6 min a side, over medium heat, until the crust is brown and the flesh is done at the bone. Drain them.
  - fr: Pendant ce temps, donnez 10 min de gros bouillons à l’eau et au tiers de la farine de maïs, puis travaillez le nshima 6 min avec le reste.
    en: Meanwhile, boil the water and a third of the maize flour briskly for 10 min, then work the nshima with the rest for 6 min.
    for_starch: true
  - fr: Gardez un fond d’huile et faites-y fondre 10 min les oignons et les tomates avec le reste du sel. Servez cette sauce à côté du poisson.
    en: Keep a film of the oil and soften the onions and tomatoes in it for 10 min with the remaining salt. Serve this gravy beside the fish.
