title: {fr: Brochettes de mérou, en: Grouper skewers}
summary:
  fr: Cubes de poisson et poivrons grillés, le déjeuner des paillotes de la côte.
  en: Grilled cubes of fish and peppers, lunch at the thatched beach restaurants.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: rare
keeps: 1
goes_with: [ci-alloco, ci-puree-de-piment]
art: {vessel: plate, plating: beside, base: couscous cream, toppings: [skewer gold, pepper green, lime]}
ingredients:
  - 750 g grouper | désarêté, en gros cubes | boned and cut into large cubes
  - 2 green_pepper
  - 2 onion
  - 2 clove garlic
  - 2 lime
  - 2 tsp mustard
  - 3 tbsp vegetable_oil
  - 500 g attieke
  - salt
steps:
  - fr: Fouettez l’huile, la moutarde, l’ail râpé, le jus des citrons verts et du sel. Mettez-en la moitié de côté et laissez le mérou 10 min dans le reste.
    en: Whisk the oil, mustard, grated garlic, lime juice and salt. Put half aside and leave the grouper in the rest for 10 min.
  - fr: Embrochez le poisson en alternant avec des carrés de poivron et d’oignon.
    en: Thread the fish onto skewers between squares of green pepper and onion.
  - fr: Grillez 10 min à feu vif, par quarts de tour, jusqu’à ce que les cubes soient opaques à cœur.
    en: Grill over high heat for 10 min, by quarter turns, until the cubes are opaque in the middle.
  - fr: Tiédissez l’attiéké 5 min à la vapeur, posez les brochettes dessus et arrosez de la sauce réservée.
    en: Warm the attiéké over steam for 5 min, lay the skewers on it and drizzle with the reserved dressing.
