title: {fr: Palava sauce libérienne, en: Liberian palava sauce}
aliases: [plato leaf]
summary:
  fr: Feuilles de corète bouillies avec bœuf et poisson, l’huile rouge ajoutée crue à la fin, sur le riz de midi.
  en: Jute leaves boiled with beef and fish, the red oil added raw at the end, over the midday rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
art: {vessel: bowl, plating: beside, base: rice, sauce: leafy green red, toppings: [meat, smoked_fish]}
ingredients:
  - 400 g jute_leaves | hachées | chopped
  - 400 g beef | en petits cubes | in small cubes
  - 100 g smoked_fish | émietté, sans arêtes | flaked, bones removed
  - 1 onion
  - 1 scotch_bonnet
  - 1 stock_cube
  - 3 tbsp palm_oil
  - 700 ml water
  - 300 g rice
steps:
  - fr: Laissez mijoter le bœuf 50 min dans l’eau avec le cube, jusqu’à ce qu’il reste un fond de bouillon.
    en: Simmer the beef in the water with the stock cube for 50 min, until only a little broth is left.
  - fr: Pendant ce temps, cuisez le riz 16 min à l’eau bouillante et gardez-le au chaud ; pilez l’oignon et le piment.
    en: Meanwhile, boil the rice for 16 min and keep it warm; pound the onion and Scotch bonnet.
  - fr: Ajoutez ce mélange à la viande avec la corète et le poisson fumé et cuisez 12 min, marmite ouverte.
    en: Add that mixture to the meat with the jute leaves and smoked fish and cook in the open pot for 12 min.
  - fr: Incorporez l’huile de palme, retirez du feu et servez sur le riz.
    en: Stir in the palm oil, take off the heat and serve on the rice.
