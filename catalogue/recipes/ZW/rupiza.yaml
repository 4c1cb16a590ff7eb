title: {fr: Rupiza, en: Rupiza}
summary:
  fr: Purée shona de niébé grillé et concassé, liée à la pâte d’arachide, un plat de village servi avec le sadza.
  en: A Shona purée of roasted, cracked cowpeas bound with peanut butter, a village dish served with sadza.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: sometimes
keeps: 3
freezes: true
starch: {side: zw-sadza, dish: {fr: Rupiza, en: Rupiza}, alternatives: [zw-sadza-rezviyo, tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: creamy tan, toppings: [peanut]}
ingredients:
  - 220 g black_eyed_peas
  - 950 ml water
  - 950 ml water for_starch | pour le sadza | for the sadza
  - 4 tbsp peanut_paste
  - 280 g maize_flour for_starch
  - salt
steps:
  - fr: Grillez le niébé 8 min dans une poêle sèche, à feu moyen, en remuant, jusqu’à ce qu’il se tache de brun. Laissez-le tiédir.
    en: Roast the black-eyed beans in a dry pan over medium heat for 8 min, stirring, until flecked with brown. Let them cool a little.
  - fr: Concassez-le au mortier ou par brèves impulsions au mixeur, puis rincez-le dans un saladier en jetant les peaux qui flottent.
    en: Crack them in a mortar or with short pulses of a blender, then rinse in a bowl, pouring off the skins that float.
  - fr: Faites-le bouillir vivement 10 min dans l’eau, puis 35 min à feu doux, à demi couvert, jusqu’à ce qu’il se défasse. Rajoutez un peu d’eau s’il attache.
    en: Boil them hard in the water for 10 min, then gently, half covered, for 35 min, until they fall apart. Add a little more water if they stick.
  - fr: Pendant ce temps, délayez le tiers de la farine de maïs dans l’eau et faites bouillir 15 min en remuant. Battez-y le reste de la farine et laissez ce sadza 8 min à couvert, sur feu doux.
    en: Meanwhile, mix a third of the maize flour into the water and boil for 15 min, stirring. Beat in the remaining flour and leave this sadza covered over low heat for 8 min.
    for_starch: true
  - fr: Écrasez le niébé avec la pâte d’arachide et du sel. Remuez 10 min à feu doux, jusqu’à obtenir une purée épaisse.
    en: Mash the beans with the peanut butter and salt. Stir over low heat for 10 min, to a thick purée.
