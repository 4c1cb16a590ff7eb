title: {fr: Lenga-lenga à l’arachide, en: Lenga-lenga with peanuts}
aliases: [irengarenga, ilengalenga]
summary:
  fr: Amarante ébouillantée, puis enrobée de tomate et de farine d’arachide, avec la pâte de maïs.
  en: Scalded amaranth coated in tomato and peanut flour, with stiff maize meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
starch: {side: rw-kawunga, dish: {fr: Lenga-lenga à l’arachide, en: Lenga-lenga with peanuts}, alternatives: [rw-ubugali, tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: leafy khaki, toppings: [tomato]}
ingredients:
  - 700 g amaranth_leaves
  - 1 tbsp palm_oil
  - 2 onion | hachés | chopped
  - 3 tomato | concassées | chopped
  - 80 g peanut_flour
  - 250 ml water
  - 850 ml water for_starch | pour le kawunga | for the kawunga
  - 330 g maize_flour for_starch
  - salt
steps:
  - fr: Effeuillez l’amarante, ébouillantez-la 3 min, pressez-la en boules et tranchez-les.
    en: Strip the amaranth leaves, scald them for 3 min, squeeze into balls and slice these.
  - fr: Faites compoter les oignons et les tomates 8 min dans l’huile de palme.
    en: Stew the onions and tomatoes down in the palm oil for 8 min.
  - fr: Ajoutez les feuilles, la poudre d’arachide, l’eau et du sel, et laissez 16 min à feu doux en remuant souvent.
    en: Add the leaves, ground peanuts, water and salt, and leave on low heat for 16 min, stirring often.
  - fr: Pendant ce temps, épaississez l’eau bouillante avec la farine de maïs et travaillez cette pâte 15 min à la spatule.
    en: Meanwhile, thicken the boiling water with the maize flour and work this paste with a paddle for 15 min.
    for_starch: true
