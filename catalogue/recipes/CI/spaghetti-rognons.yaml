title: {fr: Spaghetti aux rognons du kiosque, en: Kiosk spaghetti with kidneys}
aliases: [spaghetti kiosque, spaghetti rognon]
summary:
  fr: Spaghettis sautés à la minute avec des dés de rognon, servis jour et nuit au comptoir des kiosques à café.
  en: Spaghetti fried to order with diced kidney, served day and night at coffee kiosk counters.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 1
art: {vessel: enamel, plating: crown, base: noodles orange, toppings: [meat dark_brown, onion, tomato]}
ingredients:
  - 320 g spaghetti
  - 400 g kidney | dégraissés, en dés | trimmed and diced
  - 2 tbsp vinegar
  - 2 onion | émincés | sliced
  - 70 g tomato_paste
  - 1 stock_cube
  - 0.5 tsp chilli_powder optional
  - 3 tbsp vegetable_oil
steps:
  - fr: Cassez les spaghettis en deux et cuisez-les 9 min à l’eau bouillante. Égouttez-les en gardant un peu de leur eau.
    en: Snap the spaghetti in half and boil for 9 min. Drain, saving a little of the water.
  - fr: Pendant ce temps, lavez les rognons au vinaigre, ébouillantez-les 2 min et épongez-les.
    en: Meanwhile, wash the kidneys in the vinegar, scald them for 2 min and pat dry.
  - fr: Faites-les sauter 6 min dans l’huile avec les oignons. Ajoutez le concentré de tomate, le cube, le piment et l’eau réservée ; cuisez 5 min.
    en: Sauté them in the oil with the onions for 6 min. Add the tomato purée, stock cube, chilli powder and saved water; cook for 5 min.
  - fr: Jetez les spaghettis dans la poêle et retournez-les 2 min à feu vif, jusqu’à ce qu’ils soient bien rouges.
    en: Drop the spaghetti into the pan and turn over high heat for 2 min, until red all through.
