title: {fr: Kalo et bœuf fumé au sésame, en: Kalo with smoked beef in sesame}
aliases: [kwon kal, olel]
summary:
  fr: Viande fumée dans une sauce de sésame et d’arachide, servie aux visiteurs dans le Nord avec la pâte d’éleusine.
  en: Smoked meat in a sesame and peanut sauce, served to visitors in the north with stiff finger millet.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
festive: true
frequency: regional
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: ug-kalo, dish: {fr: Bœuf fumé au sésame, en: Smoked beef in sesame}, alternatives: [rw-ibijumba, ug-posho]}
art: {vessel: calabash, plating: beside, base: ball dark_brown, sauce: creamy tan, toppings: [meat dark_brown]}
ingredients:
  - 400 g smoked_beef
  - 850 ml water
  - 850 ml water for_starch | pour le kalo | for the kalo
  - 1 onion | haché | chopped
  - 3 tbsp tahini | à la place de l’odii, pâte de sésame grillé | in place of odii, roasted sesame paste
  - 2 tbsp peanut_paste
  - 330 g finger_millet_flour for_starch
  - salt
steps:
  - fr: Lavez le bœuf fumé, coupez-le et faites-le cuire 1 h 10 avec l’oignon dans l’eau.
    en: Wash the smoked beef, cut it up and cook with the onion in the water for 1 h 10.
  - fr: Délayez le tahini et la pâte d’arachide avec une louche du jus, reversez, salez et gardez 12 min sous le point d’ébullition.
    en: Slacken the tahini and peanut butter with a ladle of the liquid, pour back, season and hold just below the boil for 12 min.
  - fr: Pendant ce temps, incorporez la farine d’éleusine à l’eau bouillante et retournez-la 12 min, jusqu’à ce qu’elle soit luisante. Arrondissez-la dans une calebasse mouillée.
    en: Meanwhile, stir the finger millet flour into the boiling water and fold for 12 min, until shiny. Round it in a wet calabash.
    for_starch: true
