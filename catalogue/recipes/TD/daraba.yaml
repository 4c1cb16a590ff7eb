title: {fr: Daraba, en: Daraba}
aliases: [moulah daraba, sauce gombo tchadienne]
summary:
  fr: Gombo frais et légumes fondus avec de l’arachide, la version sans viande de la sauce qui accompagne la boule de mil.
  en: Fresh okra and vegetables cooked down with peanut, the meatless version of the sauce that goes with the millet ball.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 3
starch: {side: td-boule-de-mil, dish: {fr: Daraba, en: Daraba}, alternatives: [td-boule-de-sorgho, td-boule-de-mais, td-kissar]}
art: {vessel: calabash, plating: beside, base: ball khaki, sauce: okra caramel, toppings: [okra, cassava orange]}
ingredients:
  - 350 g okra
  - 1 sweet_potato
  - 1 aubergine
  - 3 tomato
  - 150 g amaranth_leaves
  - 90 g peanut_paste
  - 600 ml water
  - 300 g millet_flour for_starch
  - salt
steps:
  - fr: Coupez en dés la patate douce pelée, l’aubergine et les tomates, et faites-les bouillir 12 min dans l’eau salée.
    en: Dice the peeled sweet potato, aubergine and tomatoes, and boil them for 12 min in the salted water.
  - fr: Ajoutez les gombos hachés et l’amarante, et cuisez 10 min.
    en: Add the chopped okra and the amaranth, and cook for 10 min.
  - fr: Incorporez la pâte d’arachide et laissez mijoter 15 min en écrasant un peu les légumes.
    en: Stir in the peanut butter and simmer for 15 min, crushing the vegetables a little.
  - fr: Pendant ce temps, faites la boule en ajoutant la farine de mil par louches à une fois et demie son volume d’eau bouillante. Tournez 12 min, pressez dans un bol humide et démoulez près de la sauce.
    en: Meanwhile, make the ball by ladling the millet flour into one and a half times its volume of boiling water. Stir for 12 min, press into a damp bowl and unmould beside the sauce.
    for_starch: true
