title: {fr: Poisson sec en sauce, en: Dry fish stew}
summary:
  fr: Poisson fumé des plaines du Zambèze, ramolli puis mijoté, rapporté de Mongu pour les repas de famille.
  en: Smoked fish from the Zambezi floodplain, softened and stewed, brought back from Mongu for family meals.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
art: {vessel: calabash, plating: beside, base: ball, sauce: smooth rust, toppings: [smoked_fish]}
ingredients:
  - 400 g smoked_catfish
  - 1.6 l water
  - 3 tomato | hachées | chopped
  - 1 onion | haché | chopped
  - 2 tbsp vegetable_oil
  - 320 g maize_flour
  - salt
steps:
  - fr: Baignez le poisson fumé 20 min dans de l’eau chaude et frottez la suie.
    en: Bathe the smoked catfish in hot water for 20 min and rub off the soot.
  - fr: Faites-le frémir 40 min dans le tiers de l’eau, jusqu’à ce qu’il plie sans casser.
    en: Simmer it in a third of the water for 40 min, until it bends without snapping.
  - fr: Déposez dessus les tomates, l’oignon, l’huile et du sel. Laissez réduire 22 min sans y mettre la cuillère.
    en: Lay the tomatoes, onion, oil and salt on top. Reduce for 22 min without putting a spoon in.
  - fr: Pendant ce temps, délayez puis battez la farine de maïs dans l’eau restante, 20 min sur le feu. Mangez ce nshima en prenant garde aux arêtes.
    en: Meanwhile, slake and then beat the maize flour in the remaining water, 20 min over the heat. Eat with this nshima, minding the bones.
