title: {fr: Brochettes de lotte, en: Monkfish skewers}
summary:
  fr: Cubes de poisson ferme grillés au citron vert, un classique des restaurants de plage.
  en: Cubes of firm fish grilled with lime, a classic of beach restaurants.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: rare
keeps: 1
goes_with: [sn-sauce-oignon]
art: {vessel: clay, plating: beside, base: rice, toppings: [skewer cream, lime, tomato], finish: herbs}
ingredients:
  - 650 g white_fish_fillet | lotte ou autre poisson ferme | monkfish or another firm fish
  - 2 lime
  - 2 clove garlic | râpé | grated
  - 2 tbsp vegetable_oil
  - 2 tbsp parsley | haché | chopped
  - 1 green_pepper
  - 1 onion
  - 2 tomato
  - 400 g rice
  - salt
steps:
  - fr: Coupez le poisson en gros cubes. Tournez-les dans l’huile, l’ail, le persil, du sel et la moitié du jus des citrons verts, et laissez 12 min.
    en: Cut the fish into large cubes. Turn them in the oil, garlic, parsley, salt and half the lime juice, and leave for 12 min.
  - fr: Pendant ce temps, plongez le riz 12 min dans l’eau bouillante, égouttez-le et tenez-le couvert.
    en: Meanwhile, boil the rice for 12 min, drain it and keep it covered.
  - fr: Enfilez le poisson sur des piques en alternant avec des carrés de poivron, d’oignon et de tomate.
    en: Thread the fish onto skewers, alternating with squares of green pepper, onion and tomato.
  - fr: Grillez 8 min à feu vif en tournant, jusqu’à ce que la chair soit opaque. Arrosez du reste de jus et couchez sur le riz.
    en: Grill over high heat for 8 min, turning, until opaque. Sprinkle with the remaining juice and lay on the rice.
