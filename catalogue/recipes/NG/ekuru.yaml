title: {fr: Ekuru, en: Ekuru}
aliases: [white moi moi, ofuloju]
summary:
  fr: Gâteau blanc de niébé à la vapeur, émietté dans une sauce de piment frit, un vieux plat yoruba du midi.
  en: Plain white steamed bean cake crumbled into fried pepper sauce, an old Yoruba midday dish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: regional
keeps: 2
freezes: true
goes_with: [ng-agidi]
art: {vessel: leaf, plating: beside, base: mash cream, sauce: minced red orange, toppings: [onion]}
ingredients:
  - 350 g black_eyed_peas
  - 300 ml water
  - 3 red_pepper
  - 1 scotch_bonnet optional
  - 2 onion
  - 1 tbsp soumbala
  - 4 tbsp palm_oil
  - 2 banana_leaf
  - salt
steps:
  - fr: Après 20 min de trempage, pelez le niébé en le frottant et mixez-le seul avec l’eau, très finement.
    en: After soaking them for 20 min, rub the skins off the black-eyed beans and blend them very finely with just the water.
  - fr: Battez la pâte 8 min au fouet, jusqu’à ce qu’elle soit mousseuse et légère.
    en: Whisk the batter for 8 min, until foamy and light.
  - fr: Enfermez-la dans des cornets de feuille de bananier assouplie à la flamme et cuisez 40 min à la vapeur, jusqu’à ce qu’elle soit ferme.
    en: Seal it in cones of banana leaf softened over a flame and steam for 40 min, until firm.
  - fr: Pendant ce temps, hachez poivrons, piment et oignons et faites-les confire 20 min dans l’huile de palme avec le soumbala et du sel.
    en: Meanwhile, chop the red peppers, Scotch bonnet and onions and stew them in the palm oil for 20 min with the locust beans and salt.
  - fr: Déballez l’ekuru et écrasez-le dans la sauce à même l’assiette.
    en: Unwrap the ekuru and mash it into the sauce right on the plate.
