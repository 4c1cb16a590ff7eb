title: {fr: Nhangana, en: Nhangana}
aliases: [folhas de feijão nhemba]
summary:
  fr: Feuilles et grains de niébé cuits dans le lait d’arachide, un plat des champs de la province de Gaza.
  en: Cowpea leaves and beans cooked in peanut milk, a farm dish from Gaza province.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
starch: {side: mz-xima, dish: {fr: Nhangana, en: Nhangana}, alternatives: [tz-wali-mweupe]}
art: {vessel: calabash, plating: beside, base: mash white, sauce: leafy khaki, toppings: [beans cream]}
ingredients:
  - 400 g cowpea_leaves
  - 100 g black_eyed_peas
  - 110 g peanut_flour
  - 1 tomato
  - 1 onion
  - 280 g maize_grits for_starch
  - salt
steps:
  - fr: Faites bouillir le niébé 35 min, à feu vif au début, dans trois fois sa hauteur d’eau.
    en: Boil the black-eyed beans for 35 min, hard at first, in three times their depth of water.
  - fr: Ajoutez les feuilles de niébé émincées, la tomate et l’oignon, et cuisez 15 min.
    en: Add the shredded cowpea leaves, tomato and onion, and cook for 15 min.
  - fr: Versez la poudre d’arachide délayée dans un bol d’eau, salez et laissez mijoter 25 min.
    en: Pour in the ground peanuts mixed with a bowl of water, season and simmer for 25 min.
  - fr: Pendant ce temps, cuisez la semoule de maïs 25 min dans trois fois son volume d’eau, en remuant, et servez-la comme une purée ferme.
    en: Meanwhile, cook the maize grits for 25 min in three times their volume of water, stirring, and serve as a firm mash.
    for_starch: true
