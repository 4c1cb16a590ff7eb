title: {fr: Chimukuyu, en: Chimukuyu}
aliases: [umhwabha]
summary:
  fr: Bœuf séché attendri dans l’arachide, avec un sadza d’éleusine, le goût du village pour les citadins.
  en: Dried beef softened in peanut sauce, with finger millet sadza, a taste of the village for city people.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: sometimes
keeps: 3
freezes: true
goes_with: [zw-muriwo]
starch: {side: zw-sadza-rezviyo, dish: {fr: Chimukuyu, en: Chimukuyu}, alternatives: [zw-sadza]}
art: {vessel: enamel, plating: beside, base: ball brown, sauce: creamy rust, toppings: [meat dark_brown]}
ingredients:
  - 240 g dried_beef
  - 850 ml water
  - 950 ml water for_starch | pour le sadza | for the sadza
  - 1 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 3 tomato | hachées | chopped
  - 4 tbsp peanut_paste
  - 320 g finger_millet_flour for_starch
steps:
  - fr: Martelez le bœuf séché pour ouvrir ses fibres et laissez-le 1 h 05 à petits bouillons dans l’eau.
    en: Hammer the dried beef to open its fibres and simmer for 1 h 05 in the water.
  - fr: Sortez-le, faites-le frire 8 min dans l’huile avec l’oignon et les tomates.
    en: Lift it out and fry it in the oil for 8 min with the onion and tomatoes.
  - fr: Ajoutez la pâte d’arachide fondue dans le jus de cuisson et réduisez 18 min, jusqu’à ce qu’elle enrobe la viande.
    en: Add the peanut butter melted in the cooking liquid and reduce for 18 min, until it coats the meat.
  - fr: Pendant ce temps, fouettez la farine d’éleusine en deux fois dans l’eau chaude et cuisez 15 min ; ce sadza brun se tient plus mou que le blanc.
    en: Meanwhile, whisk the finger millet flour into the hot water in two lots and cook for 15 min; this brown sadza is kept softer than the white.
    for_starch: true
