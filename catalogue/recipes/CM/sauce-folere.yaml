title: {fr: Sauce foléré, en: Foléré sauce}
aliases: [haako follere, sauce d’oseille du Nord]
summary:
  fr: Oseille de Guinée, bœuf et arachide, la sauce acidulée du Grand Nord, servie avec une boule de riz.
  en: Roselle leaves, beef and peanut, the tangy sauce of the far north, served with a rice ball.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: regional
keeps: 3
freezes: true
starch: {side: cm-couscous-de-riz, dish: {fr: Sauce foléré, en: Foléré sauce}, alternatives: [td-boule-de-sorgho, cm-couscous-de-mais-nature, ci-riz-blanc]}
art: {vessel: calabash, plating: beside, base: ball white, sauce: leafy khaki, toppings: [meat]}
ingredients:
  - 300 g sorrel_leaves
  - 600 g beef_on_bone
  - 100 g peanut_paste
  - 2 onion
  - 2 tomato
  - 2 tbsp vegetable_oil
  - 320 g broken_rice for_starch
  - salt
steps:
  - fr: Colorez le bœuf 8 min dans l’huile avec les oignons émincés. Ajoutez les tomates coupées, du sel et de l’eau à hauteur, puis cuisez 50 min à couvert.
    en: Brown the beef for 8 min in the oil with the sliced onions. Add the chopped tomatoes, salt and water to cover, then cook with a lid for 50 min.
  - fr: Pendant ce temps, cuisez le riz brisé 30 min à couvert et à feu doux dans trois fois son volume d’eau, écrasez-le à la spatule et formez des boules à servir avec la sauce.
    en: Meanwhile, cook the broken rice, covered, for 30 min over low heat in three times its volume of water, mash it with a wooden spoon and form balls to serve with the sauce.
    for_starch: true
  - fr: Faites fondre la pâte d’arachide dans le bouillon et laissez bouillir doucement 15 min.
    en: Melt the peanut butter into the broth and boil gently for 15 min.
  - fr: Émincez les feuilles d’oseille et rincez-les à l’eau très chaude pour calmer leur acidité.
    en: Shred the sorrel leaves and rinse them in very hot water to tame their sourness.
  - fr: Laissez-les se défaire 12 min dans la sauce.
    en: Let them fall apart in the sauce for 12 min.
