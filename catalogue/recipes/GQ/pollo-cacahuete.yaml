title: {fr: Poulet sauce cacahuète, en: Pollo con salsa de cacahuete}
aliases: [salsa de cacahuete con pollo]
summary:
  fr: Poulet mijoté dans un sofrito à l’espagnole allongé d’arachide grillée, le déjeuner dominical équato-guinéen.
  en: Chicken simmered in a Spanish-style sofrito enriched with roasted peanut, Equatorial Guinea’s Sunday lunch.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 70
festive: true
frequency: everyday
occasions: [christmas]
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Poulet sauce cacahuète, en: Pollo con salsa de cacahuete}, alternatives: [cm-manioc-bouilli, cm-plantains-bouillis]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy caramel, toppings: [drumstick, pepper red]}
ingredients:
  - 1.3 kg chicken | découpé | jointed
  - 170 g peanut_paste
  - 1 red_pepper
  - 2 onion
  - 3 tomato
  - 3 clove garlic
  - 1 bay_leaf
  - 2 tbsp vegetable_oil
  - 850 ml water
  - 450 g rice for_starch
  - salt
steps:
  - fr: Salez le poulet, faites-le blondir 10 min dans l’huile et réservez-le.
    en: Salt the chicken, fry it to pale gold in the oil for 10 min and set aside.
  - fr: Laissez confire les oignons, le poivron, l’ail et les tomates 12 min dans la même cocotte, puis mixez-les avec la pâte d’arachide et l’eau.
    en: Cook the onions, red pepper, garlic and tomatoes down for 12 min in the same pot, then blend with the peanut butter and water.
  - fr: Remettez le poulet dans cette sauce avec le laurier, et laissez cuire 35 min à feu doux, jusqu’à ce que son jus soit clair.
    en: Return the chicken to this sauce with the bay leaf, and cook for 35 min over low heat, until its juices run clear.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert dans deux fois son volume d’eau salée, et moulez-le à la tasse dans les assiettes.
    en: Meanwhile, cook the rice in twice its volume of salted water, covered, for 18 min, and mould it on to the plates with a cup.
    for_starch: true
