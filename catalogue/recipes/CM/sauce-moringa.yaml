title: {fr: Sauce de moringa au niébé, en: Moringa and bean sauce}
aliases: [guiligandja]
summary:
  fr: Feuilles de moringa, niébé et arachide cuits presque à sec, un repas sans viande de l’Extrême-Nord.
  en: Moringa leaves, black-eyed beans and peanut cooked almost dry, a meatless meal from the Far North.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: regional
keeps: 3
freezes: true
starch: {side: td-boule-de-sorgho, dish: {fr: Sauce de moringa au niébé, en: Moringa and bean sauce}, alternatives: [td-boule-de-mil, cm-couscous-de-mais-nature]}
art: {vessel: calabash, plating: beside, base: ball brown, sauce: leafy green, toppings: [beans cream]}
ingredients:
  - 300 g moringa_leaves
  - 120 g black_eyed_peas
  - 80 g peanut_paste
  - 1 onion
  - 2 tomato
  - 300 g sorghum_flour for_starch
  - salt
steps:
  - fr: Faites bouillir le niébé 10 min à feu vif, puis 30 min plus doucement, jusqu’à ce qu’il soit presque tendre. Ne gardez d’eau qu’à hauteur.
    en: Boil the black-eyed beans hard for 10 min, then more gently for 30 min, until nearly tender. Keep only enough water to cover.
  - fr: Détachez les feuilles de moringa de toutes leurs tiges et ajoutez-les avec l’oignon et les tomates hachés. Cuisez 10 min.
    en: Strip the moringa leaves from every stalk and add them with the chopped onion and tomatoes. Cook for 10 min.
  - fr: Incorporez la pâte d’arachide, salez et laissez le liquide s’absorber 20 min à petit feu.
    en: Stir in the peanut butter, season and let the liquid be absorbed for 20 min over a low flame.
  - fr: Pendant ce temps, faites bouillir un volume et demi d’eau pour un volume de farine de sorgho. Fouettez-y un peu de farine, puis ajoutez le reste et tournez 15 min à feu doux, jusqu’à obtenir une pâte ferme.
    en: Meanwhile, boil one and a half times as much water as sorghum flour, by volume. Whisk in a little of the flour, then add the rest and stir for 15 min over low heat, until stiff.
    for_starch: true
  - fr: Moulez la boule dans une calebasse humide et présentez la sauce à part.
    en: Mould the ball in a damp calabash and serve the sauce separately.
    for_starch: true
