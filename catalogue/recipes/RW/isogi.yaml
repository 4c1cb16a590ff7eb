title: {fr: Isogi et umutsima, en: Isogi with umutsima}
aliases: [umutsima w’amasaka]
summary:
  fr: Feuilles amères adoucies au beurre clarifié, avec la pâte de sorgho, un repas du Rwanda d’autrefois.
  en: Bitter leaves mellowed with clarified butter, with stiff sorghum meal, a dish of old Rwanda.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 2
starch: {side: tz-ugali-wa-mtama, dish: {fr: Isogi, en: Isogi}, alternatives: [ug-kalo, rw-kawunga]}
art: {vessel: calabash, plating: beside, base: ball rust, sauce: leafy dark_green gold}
ingredients:
  - 600 g spider_plant_leaves
  - 1 onion | haché | chopped
  - 3 tbsp ghee
  - 200 ml milk
  - 850 ml water for_starch | pour l’ugali | for the ugali
  - 340 g sorghum_flour for_starch
  - salt
steps:
  - fr: Triez les feuilles de cléome en écartant fleurs et tiges dures. Faites-les bouillir 35 min à grande eau, puis égouttez-les et pressez-les.
    en: Pick over the spider plant leaves, discarding flowers and tough stalks. Boil them in plenty of water for 35 min, then drain and squeeze.
  - fr: Faites blondir l’oignon 5 min dans le ghee et retournez-y les feuilles.
    en: Cook the onion in the ghee for 5 min, until pale gold, and stir the leaves in it.
  - fr: Ajoutez le lait et du sel, et laissez confire 15 min à feu très doux, jusqu’à ce que l’amertume s’arrondisse.
    en: Add the milk and salt, and stew for 15 min on very low heat, until the bitterness mellows.
  - fr: Pendant ce temps, ajoutez par poignées la farine de sorgho à l’eau bouillante et tournez l’umutsima 14 min, jusqu’à ce qu’il se tienne.
    en: Meanwhile, add the sorghum flour to the boiling water by the fistful and stir the umutsima for 14 min, until it holds its shape.
    for_starch: true
