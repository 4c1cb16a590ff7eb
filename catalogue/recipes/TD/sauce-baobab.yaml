title: {fr: Sauce de baobab au poisson fumé, en: Baobab leaf sauce with smoked fish}
summary:
  fr: De la poudre de feuilles de baobab fouettée dans un bouillon de banda, le poisson fumé du Chari.
  en: Powdered baobab leaves whisked into a broth of banda, the smoked fish of the Chari.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: regional
keeps: 2
freezes: true
starch: {side: td-boule-de-mil, dish: {fr: Sauce de baobab au poisson fumé, en: Baobab leaf sauce with smoked fish}, alternatives: [td-boule-de-sorgho, td-boule-de-mais]}
art: {vessel: calabash, plating: beside, base: ball khaki, sauce: smooth dark_green, toppings: [smoked_fish]}
ingredients:
  - 30 g baobab_leaf_powder
  - 240 g smoked_catfish | sans arêtes | boned
  - 1 onion
  - 1 tomato
  - 2 clove garlic
  - 0.5 tsp chilli_powder optional
  - 2 tbsp peanut_oil
  - 850 ml water | pour la sauce | for the sauce
  - 340 g millet_flour for_starch
  - 1 l water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Faites blondir l’oignon haché 6 min dans l’huile, puis écrasez-y la tomate et l’ail.
    en: Fry the chopped onion pale gold in the oil for 6 min, then crush in the tomato and garlic.
  - fr: Ajoutez le silure fumé lavé, le piment, du sel et l’eau de la sauce. Laissez bouillir 20 min à feu moyen.
    en: Add the washed smoked catfish, chilli powder, salt and the water for the sauce. Boil for 20 min on medium heat.
  - fr: Pendant ce temps, serrez la farine de mil dans son eau bouillante en tournant 15 min, et moulez la boule.
    en: Meanwhile, stir the millet flour into its boiling water for 15 min, until stiff, and shape the boule.
    for_starch: true
  - fr: Baissez le feu sous la sauce, tamisez la poudre de baobab au-dessus en battant et laissez lier 6 min.
    en: Lower the heat under the sauce, sift the baobab powder over it, beating, and let it bind for 6 min.
