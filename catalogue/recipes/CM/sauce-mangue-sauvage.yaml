title: {fr: Sauce ndo’o, en: Bush mango sauce}
aliases: [sauce de mangue sauvage, ndo’o]
summary:
  fr: Sauce brune et filante d’amandes de mangue sauvage au silure fumé, servie dans le Sud avec du plantain pilé.
  en: A brown, stretchy sauce of bush mango kernels and smoked catfish, served in the South with pounded plantain.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: regional
keeps: 2
freezes: true
starch: {side: cm-ntouba, dish: {fr: Sauce ndo’o, en: Bush mango sauce}, alternatives: [cm-baton-de-manioc, cd-fufu-de-manioc]}
art: {vessel: clay, plating: beside, base: ball yellow, sauce: smooth brown, toppings: [smoked_fish], finish: herbs}
ingredients:
  - 70 g ogbono | moulu | ground
  - 300 g smoked_catfish | sans arêtes | boned
  - 1 onion
  - 1 tomato
  - 5 sprig scent_leaf
  - 1 scotch_bonnet optional
  - 800 ml water
  - 4 green_plantain for_starch
  - salt
steps:
  - fr: Lavez le silure fumé à l’eau chaude et faites-le frémir 15 min dans l’eau mesurée avec l’oignon et la tomate écrasés, le piment et du sel.
    en: Wash the smoked catfish in hot water and simmer it for 15 min in the measured water with the crushed onion and tomato, the Scotch bonnet and salt.
  - fr: Pendant ce temps, faites bouillir les plantains épluchés 35 min.
    en: Meanwhile, boil the peeled plantains for 35 min.
    for_starch: true
  - fr: Faites brunir l’ogbono 2 min à sec, délayez-le d’une louche de bouillon et reversez-le dans la marmite.
    en: Brown the ogbono in a dry pan for 2 min, mix with a ladle of broth and pour it back into the pot.
  - fr: Ajoutez le basilic et laissez lier 10 min sans couvercle.
    en: Add the scent leaf and let it thicken for 10 min without a lid.
  - fr: Pilez les plantains chauds avec un peu de leur eau, formez des boules lisses et servez avec la sauce.
    en: Pound the hot plantains with a little of their water, shape into smooth balls and serve with the sauce.
    for_starch: true
