title: {fr: Soupou kandia, en: Soupou kandia}
aliases: [suppu kànja, soupe kandia, soupoukandja, sauce gombo]
summary:
  fr: Sauce filante de gombos à l’huile de palme, chargée de poisson et de crevettes, souvent gardée pour le week-end.
  en: A silky okra and palm oil sauce packed with fish and prawns, often saved for the weekend.
type: main
meals: [lunch]
servings: 6
minutes: 90
frequency: everyday
keeps: 2
freezes: true
goes_with: [sn-sauce-kaani, sn-ataya]
starch: {side: sn-riz-blanc, dish: {fr: Soupou kandia, en: Soupou kandia}, alternatives: [gn-fonio-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: okra khaki red, toppings: [prawn, smoked_fish, chilli]}
ingredients:
  - 700 g okra
  - 500 g grouper | en darnes | in steaks
  - 150 g smoked_catfish | sans arêtes | boned
  - 250 g prawns | décortiquées | peeled
  - 30 g yet
  - 30 g guedj
  - 1 tbsp soumbala
  - 2 onion | hachés | chopped
  - 1 scotch_bonnet optional
  - 150 ml palm_oil
  - 1.3 l water | pour la sauce | for the sauce
  - 750 g broken_rice for_starch
  - salt
steps:
  - fr: Faites bouillir l’eau avec les oignons, le yet et le guedj rincés. Pochez-y le mérou 12 min, sortez-le et ôtez ses arêtes.
    en: Boil the water with the onions and the rinsed yet and fermented fish. Poach the grouper in it for 12 min, lift it out and bone it.
  - fr: Émincez les gombos et pilez-en la moitié. Jetez-les tous dans le bouillon avec le soumbala et cuisez 25 min à feu moyen, sans couvercle, jusqu’à ce que les graines rosissent.
    en: Slice the okra and pound half of it. Add it all to the broth with the locust beans and cook uncovered over medium heat for 25 min, until the seeds turn pink.
  - fr: Ajoutez l’huile de palme, le silure fumé et le piment entier. Laissez épaissir 20 min à feu doux.
    en: Add the palm oil, smoked catfish and whole Scotch bonnet. Let it thicken on low heat for 20 min.
  - fr: "Pendant ce temps, cuisez le riz 18 min à couvert dans une fois et demie son volume d’eau salée : il doit rester sec pour boire la sauce."
    en: Meanwhile, cook the rice, covered, for 18 min in one and a half times its volume of salted water; it should stay dry enough to soak up the sauce.
    for_starch: true
  - fr: Glissez les crevettes et le mérou dans la sauce, salez et cuisez encore 5 min avant de servir.
    en: Slip the prawns and grouper into the sauce, season and cook for 5 min more before serving.
