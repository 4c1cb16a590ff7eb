title: {fr: Cuisses de poulet braisées, en: Street-grilled chicken legs}
summary:
  fr: Cuisses à la moutarde grillées sur un demi-fût, que l’on rapporte le soir dans du papier avec du manioc.
  en: Mustard-rubbed legs grilled on a half drum, carried home in paper in the evening with cassava.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
goes_with: [cm-plantains-frits]
starch: {side: cd-chikwangue, dish: {fr: Cuisses de poulet braisées, en: Street-grilled chicken legs}, alternatives: [cm-plantains-frits]}
art: {vessel: board, plating: beside, base: sticks, toppings: [drumstick caramel, onion], finish: spice}
ingredients:
  - 900 g chicken_thigh
  - 2 bay_leaf
  - 2 tbsp mustard
  - 3 clove garlic
  - 1 tbsp vegetable_oil
  - 1 onion
  - 1 tbsp vinegar
  - 0.5 tsp chilli_powder optional
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Précuisez les cuisses de poulet 15 min dans un peu d’eau salée avec le laurier.
    en: Parboil the chicken thighs for 15 min in a little salted water with the bay leaves.
  - fr: Égouttez-les et tartinez-les de moutarde mêlée à l’ail écrasé et à l’huile.
    en: Drain and spread them with the mustard mixed with the crushed garlic and oil.
  - fr: Passez-les aussitôt 20 min sur la braise, jusqu’à ce que la peau soit brune et le jus clair à l’articulation.
    en: Put them straight over the coals for 20 min, until the skin is brown and the juices run clear at the joint.
  - fr: Tranchez-les, couvrez d’oignon émincé arrosé de vinaigre et poudrez de piment.
    en: Slice them, cover with the sliced onion sprinkled with vinegar and dust with the chilli.
  - fr: Servez avec les bâtons de manioc.
    en: Serve with the cassava sticks.
    for_starch: true
