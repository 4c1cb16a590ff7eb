title: {fr: Folong sauté, en: Sautéed folong}
aliases: [folon, légumes sautés]
summary:
  fr: Amarante sautée à la tomate et au poisson fumé avec du plantain mûr, un dîner de tous les jours.
  en: Amaranth greens fried with tomato and smoked fish beside ripe plantain, an everyday dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
starch: {side: cm-plantains-bouillis, dish: {fr: Folong sauté, en: Sautéed folong}, alternatives: [cm-manioc-bouilli, cm-baton-de-manioc, cm-couscous-de-mais-nature]}
art: {vessel: plate, plating: beside, base: tubers gold, sauce: leafy green, toppings: [smoked_fish, tomato]}
ingredients:
  - 750 g amaranth_leaves
  - 200 g smoked_fish
  - 3 tomato
  - 2 onion
  - 0.5 scotch_bonnet optional
  - 3 tbsp vegetable_oil
  - 4 ripe_plantain for_starch
  - salt
steps:
  - fr: Émincez l’amarante, ébouillantez-la 3 min, rafraîchissez-la et pressez-la en boules.
    en: Shred the amaranth, scald it for 3 min, cool it and squeeze into balls.
  - fr: Pendant ce temps, coupez les plantains en deux et faites-les cuire 18 min à l’eau, avec leur peau. Pelez-les pour servir.
    en: Meanwhile, halve the plantains and boil them, skins on, for 18 min. Peel them to serve.
    for_starch: true
  - fr: Faites revenir les oignons, les tomates et le piment hachés 8 min dans l’huile avec le poisson fumé émietté, sans ses arêtes.
    en: Fry the chopped onions, tomatoes and Scotch bonnet in the oil for 8 min with the boned, flaked smoked fish.
  - fr: Défaites les boules de feuilles dans la poêle, salez et faites sauter 4 min à feu vif.
    en: Loosen the balls of greens into the pan, season and toss for 4 min over high heat.
