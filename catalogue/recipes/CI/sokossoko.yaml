title: {fr: Sokossoko de bœuf, en: Beef sokossoko}
aliases: [soko soko, sauté de bœuf]
summary:
  fr: Petits morceaux de bœuf sautés à la tomate et à l’oignon, le dîner des soirs pressés.
  en: Small pieces of beef sautéed with tomato and onion, the dinner for hurried evenings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-attieke-nature, dish: {fr: Sokossoko de bœuf, en: Beef sokossoko}, alternatives: [ci-riz-blanc, ci-alloco-nature]}
art: {vessel: skillet, plating: beside, base: couscous cream, sauce: onion rust, toppings: [meat, tomato, chilli green]}
ingredients:
  - 500 g beef_steak | en petits dés | in small dice
  - 2 onion | émincés | sliced
  - 3 tomato | en dés | diced
  - 3 clove garlic | écrasées | crushed
  - 1 green_chilli optional
  - 2 tbsp vegetable_oil
  - 0.5 tsp black_pepper
  - 100 ml water
  - 500 g attieke for_starch
  - salt
steps:
  - fr: Salez le bœuf, frottez-le de poivre et saisissez-le 6 min à feu vif dans l’huile.
    en: Rub the beef with salt and the black pepper and sear it in the oil over high heat for 6 min.
  - fr: Jetez-y les oignons et l’ail et faites sauter 4 min en secouant la poêle.
    en: Throw in the onions and garlic and sauté for 4 min, shaking the pan.
  - fr: "Ajoutez les tomates, le piment fendu et l’eau. Cuisez 12 min à feu moyen : la sauce doit juste enrober la viande."
    en: "Add the tomatoes, slit chilli and water. Cook over medium heat for 12 min: the sauce should just coat the meat."
  - fr: Pendant ce temps, assouplissez l’attiéké 5 min à la vapeur, puis versez le sauté dessus.
    en: Meanwhile, soften the attiéké over steam for 5 min, then tip the beef onto it.
    for_starch: true
