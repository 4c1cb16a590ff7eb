title: {fr: Pain condiment, en: Pain condiment}
aliases: [pain confiance]
summary:
  fr: Le sandwich du matin où la vendeuse entasse pâtes, pommes de terre et œuf en sauce.
  en: The morning sandwich into which the seller packs pasta, potato and egg in sauce.
type: breakfast
meals: [breakfast, lunch]
servings: 4
minutes: 35
frequency: sometimes
keeps: 0
art: {vessel: basket, plating: pile, sauce: onion red, toppings: [sandwich, egg, potato]}
ingredients:
  - 350 g baguette
  - 80 g spaghetti | cassés | broken
  - 2 potato | pelées, en petits dés | peeled and finely diced
  - 4 egg
  - 2 onion | émincés | sliced
  - 2 tbsp tomato_paste
  - 0.5 tsp chilli_powder optional
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Faites bouillir les pommes de terre avec les spaghettis 10 min, et les œufs à côté, le même temps.
    en: Boil the potatoes with the spaghetti for 10 min, and the eggs in another pan for just as long.
  - fr: Faites fondre les oignons 6 min dans l’huile, puis ajoutez le concentré de tomate, le piment, du sel et un peu d’eau.
    en: Soften the onions in the oil for 6 min, then add the tomato purée, chilli powder, salt and a little water.
  - fr: Mêlez-y pâtes et pommes de terre égouttées et laissez-les boire la sauce 4 min.
    en: Stir in the drained pasta and potatoes and let them soak up the sauce for 4 min.
  - fr: Bourrez-en des tronçons de baguette et écrasez les œufs écalés par-dessus.
    en: Stuff into lengths of baguette and crush the shelled eggs on top.
