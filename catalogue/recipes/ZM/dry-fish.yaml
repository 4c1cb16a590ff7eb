title: {fr: Poisson sec en sauce, en: Dry fish stew}
summary:
  fr: Poisson fumé des plaines du Zambèze, ramolli puis mijoté, rapporté de Mongu pour les repas de famille.
  en: Smoked fish from the Zambezi floodplain, softened and stewed, brought back from Mongu for family meals.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 2
freezes: true
goes_with: [zm-kalembula]
starch: {side: zm-nshima, dish: {fr: Poisson sec en sauce, en: Dry fish stew}, alternatives: [zm-nshima-ya-tute]}
art: {vessel: calabash, plating: beside, base: ball, sauce: smooth rust, toppings: [smoked_fish]}
ingredients:
  - 400 g smoked_catfish
  - 530 ml water
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 3 tomato | hachées | chopped
  - 1 onion | haché | chopped
  - 2 tbsp vegetable_oil
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Faites tremper le silure fumé 20 min dans de l’eau chaude et frottez la suie.
    en: Soak the smoked catfish in hot water for 20 min and rub off the soot.
  - fr: Faites-le frémir 40 min dans l’eau, jusqu’à ce qu’il plie sans casser.
    en: Simmer it in the water for 40 min, until it bends without snapping.
  - fr: Déposez dessus les tomates, l’oignon, l’huile et du sel. Laissez réduire 22 min sans remuer. Prenez garde aux arêtes en mangeant.
    en: Lay the tomatoes, onion, oil and salt on top. Reduce for 22 min without stirring. Mind the bones as you eat.
  - fr: Pendant ce temps, cuisez le tiers de la farine de maïs 12 min en bouillie dans l’eau, puis battez-y le reste 8 min. Servez ce nshima avec le poisson.
    en: Meanwhile, cook a third of the maize flour to a porridge in the water for 12 min, then beat in the rest for 8 min. Serve this nshima with the fish.
    for_starch: true
