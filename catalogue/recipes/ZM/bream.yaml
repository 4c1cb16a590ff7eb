title: {fr: Tilapia grillé de la Kafue, en: Grilled Kafue bream}
aliases: [pale]
summary:
  fr: Tilapia ouvert et grillé au charbon, avec nshima et feuilles de colza, le déjeuner des bords de rivière.
  en: Tilapia split and grilled over charcoal, with nshima and rape greens, the riverside lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 1
starch: {side: zm-nshima, dish: {fr: Tilapia grillé de la Kafue, en: Grilled Kafue bream}, alternatives: [zm-nshima-ya-tute, tz-wali-mweupe]}
art: {vessel: board, plating: beside, base: ball, toppings: [fish caramel, leaves, lime yellow]}
ingredients:
  - 1.3 kg tilapia | écaillés et vidés | scaled and gutted
  - 1 lemon
  - 320 g maize_flour for_starch
  - 1.1 l water for_starch
  - 2 tbsp vegetable_oil
  - 300 g kale | ciselé | shredded
  - 1 tomato | hachée | chopped
  - salt
steps:
  - fr: Fendez les tilapias par le dos, frottez-les de sel et de citron et laissez-les sécher 20 min au frais.
    en: Split the tilapia down the back, rub with salt and lemon and let them dry in the fridge for 20 min.
  - fr: Pendant ce temps, délayez le tiers de la farine de maïs dans l’eau et faites bouillir 12 min en remuant. Incorporez le reste en battant 8 min et gardez ce nshima couvert.
    en: Meanwhile, mix a third of the maize flour into the water and boil for 12 min, stirring. Beat in the rest over 8 min and keep this nshima covered.
    for_starch: true
  - fr: Badigeonnez les poissons de la moitié de l’huile et grillez-les 9 min côté peau, puis 5 min côté chair, jusqu’à ce qu’elle soit opaque.
    en: Brush the fish with half the oil and grill for 9 min skin side down, then 5 min on the flesh, until opaque.
  - fr: Faites sauter le chou kale et la tomate 5 min dans le reste de l’huile, avec du sel, et servez-les avec le poisson.
    en: Toss the kale and tomato in the remaining oil with salt for 5 min and serve with the fish.
