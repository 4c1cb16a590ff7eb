title: {fr: Kunde à l’arachide, en: Kunde with groundnuts}
aliases: [likhubi, kunde]
summary:
  fr: Feuilles de niébé liées à la pâte d’arachide, un plat de saison des pluies dans l’Ouest.
  en: Cowpea leaves bound with peanut butter, a rainy-season dish in the west.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
starch: {side: ke-ugali, dish: {fr: Kunde à l’arachide, en: Kunde with groundnuts}, alternatives: [ke-ugali-wa-wimbi]}
art: {vessel: clay, plating: beside, base: ball, sauce: leafy khaki, toppings: [peanut]}
ingredients:
  - 500 g cowpea_leaves
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 1 tbsp vegetable_oil
  - 3 tbsp peanut_paste
  - 150 ml milk
  - 800 ml water for_starch | pour l’ugali | for the ugali
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Équeutez les feuilles de niébé et cuisez-les 20 min dans un fond d’eau salée ; elles sont plus coriaces qu’elles n’en ont l’air.
    en: Stem the cowpea leaves and cook in a little salted water for 20 min; they are tougher than they look.
  - fr: Faites compoter l’oignon et les tomates dans l’huile 6 min et ajoutez les feuilles égouttées.
    en: Stew the onion and tomatoes in the oil for 6 min and add the drained leaves.
  - fr: Détendez la pâte d’arachide avec le lait, versez et laissez lier 8 min à feu doux.
    en: Thin the peanut butter with the milk, pour it in and let it bind over low heat for 8 min.
  - fr: Pendant ce temps, faites prendre la farine de maïs dans l’eau bouillante, 12 min en remuant fort, et moulez l’ugali dans un bol.
    en: Meanwhile, stir the maize flour into the boiling water for 12 min, until stiff, and mould the ugali in a bowl.
    for_starch: true
