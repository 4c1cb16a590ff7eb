title: {fr: Palava sauce libérienne, en: Liberian palava sauce}
aliases: [plato leaf]
summary:
  fr: Feuilles de corète bouillies avec bœuf et poisson, l’huile rouge ajoutée crue à la fin, sur le riz de midi.
  en: Jute leaves boiled with beef and fish, the red oil added raw at the end, over the midday rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Palava sauce libérienne, en: Liberian palava sauce}, alternatives: [sl-foofoo, sl-bulgur]}
art: {vessel: bowl, plating: beside, base: rice, sauce: leafy green red, toppings: [meat, smoked_fish]}
ingredients:
  - 400 g jute_leaves | hachées | chopped
  - 400 g beef | en petits cubes | in small cubes
  - 100 g smoked_fish | émietté, sans arêtes | flaked, bones removed
  - 1 onion
  - 1 scotch_bonnet optional
  - 1 stock_cube
  - 3 tbsp palm_oil
  - 700 ml water
  - 300 g rice for_starch
  - salt
steps:
  - fr: Laissez mijoter le bœuf 50 min dans l’eau avec le cube, jusqu’à ce qu’il reste un fond de bouillon.
    en: Simmer the beef in the water with the stock cube for 50 min, until only a little broth is left.
  - fr: Pendant ce temps, cuisez le riz 16 min à l’eau bouillante salée, égouttez-le et gardez-le au chaud.
    en: Meanwhile, boil the rice in salted water for 16 min, drain it and keep it warm.
    for_starch: true
  - fr: Pilez l’oignon et le piment, ajoutez-les à la viande avec la corète et le poisson fumé et cuisez 12 min, marmite ouverte.
    en: Pound the onion and Scotch bonnet, add them to the meat with the jute leaves and smoked fish and cook in the open pot for 12 min.
  - fr: Incorporez l’huile de palme, salez et retirez du feu.
    en: Stir in the palm oil, season and take off the heat.
