title: {fr: Mukene à l’arachide, en: Mukene in groundnut sauce}
aliases: [mukene, silver fish]
summary:
  fr: Petits poissons argentés dans une sauce d’arachide, le repas économique du Busoga avec des patates douces.
  en: Little silver fish in peanut sauce, Busoga’s thrifty meal with sweet potatoes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
starch: {side: rw-ibijumba, dish: {fr: Mukene à l’arachide, en: Mukene in groundnut sauce}, alternatives: [ug-posho, ug-matooke-nature]}
art: {vessel: enamel, plating: beside, base: tubers cream, sauce: creamy tan, toppings: [small_fish]}
ingredients:
  - 100 g dried_small_fish
  - 110 g peanut_flour
  - 600 ml water
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 1 kg sweet_potato for_starch
  - salt
steps:
  - fr: Secouez les petits poissons séchés 4 min dans une poêle chaude, puis rincez-les jusqu’à ce que l’eau soit claire.
    en: Shake the small dried fish in a hot pan for 4 min, then rinse until the water runs clear.
  - fr: Faites bouillir la poudre d’arachide dans l’eau en remuant. Ajoutez l’oignon, les tomates et les poissons, et laissez mijoter 30 min.
    en: Boil the ground peanuts in the water, stirring. Add the onion, tomatoes and fish, and simmer for 30 min.
  - fr: Pendant ce temps, faites cuire les patates douces pelées 25 min à l’eau.
    en: Meanwhile, cook the peeled sweet potatoes in water for 25 min.
    for_starch: true
  - fr: Quand un peu de gras perle sur la sauce, elle est cuite ; salez-la.
    en: When a little fat beads on the sauce, it is done; add salt.
