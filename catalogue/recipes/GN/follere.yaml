title: {fr: Folléré, en: Follere}
aliases: [sauce oseille guinéenne]
summary:
  fr: Oseille et gombo battus en une sauce verte et acide, mangée sur le fonio au Fouta, ici sans poisson.
  en: Sorrel and okra beaten to a sharp green sauce, eaten over fonio in the Fouta, here without fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
freezes: true
starch: {side: gn-fonio-nature, dish: {fr: Folléré, en: Follere}, alternatives: [gn-riz-etuve]}
art: {vessel: calabash, plating: beside, base: couscous cream, sauce: leafy khaki red, toppings: [chilli]}
ingredients:
  - 350 g sorrel_leaves
  - 150 g okra | émincés | sliced
  - 1 onion | haché | chopped
  - 2 bird_chilli optional
  - 1.5 tbsp soumbala | en poudre | ground
  - 320 g fonio for_starch | précuit | precooked
  - 3 tbsp palm_oil
  - salt
steps:
  - fr: Cuisez l’oseille, les gombos, l’oignon et les piments 14 min à couvert dans un doigt d’eau.
    en: Cook the sorrel, okra, onion and chillies, covered, in a finger of water for 14 min.
  - fr: Pendant ce temps, arrosez le fonio de deux fois son volume d’eau bouillante, tenez-le 3 min sur feu doux et laissez-le reposer 7 min, couvert. Égrenez-le.
    en: Meanwhile, pour twice its volume of boiling water on the fonio, keep it on low heat for 3 min and rest it, covered, for 7 min. Fluff it up.
    for_starch: true
  - fr: Battez les feuilles au fouet avec le soumbala et du sel, jusqu’à ce qu’elles soient lisses.
    en: Whisk the leaves with the locust beans and salt until smooth.
  - fr: Chauffez l’huile de palme à feu doux et versez-la autour de la sauce en servant.
    en: Warm the palm oil on low heat and pour it around the sauce as you serve.
