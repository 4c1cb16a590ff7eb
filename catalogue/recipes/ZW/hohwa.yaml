title: {fr: Hohwa, en: Hohwa}
aliases: [howa, nhedzi]
summary:
  fr: Ragoût de champignons de la saison des pluies, fait ici avec des champignons de culture.
  en: The mushroom stew of the rainy season, made here with cultivated mushrooms.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 2
starch: {side: zw-sadza, dish: {fr: Hohwa, en: Hohwa}, alternatives: [zw-sadza-rezviyo, tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: chunky brown, toppings: [mushroom]}
ingredients:
  - 700 g mushroom | déchirés | torn
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 330 g maize_flour for_starch
  - 1.1 l water for_starch | pour le sadza | for the sadza
  - salt
steps:
  - fr: Salez les champignons et faites-les dégorger 6 min dans une marmite couverte.
    en: Salt the mushrooms and let them give up their juice in a covered pot for 6 min.
  - fr: Ajoutez l’huile, l’oignon et les tomates, et laissez réduire 18 min à découvert, en sauce brune.
    en: Add the oil, onion and tomatoes, and reduce uncovered for 18 min, to a brown gravy.
  - fr: Pendant ce temps, faites frémir l’eau avec un tiers de la farine de maïs pendant 10 min, puis battez-y le reste 8 min. Servez ce sadza avec les champignons.
    en: Meanwhile, simmer the water with a third of the maize flour for 10 min, then beat in the rest for 8 min. Serve this sadza with the mushrooms.
    for_starch: true
