title: {fr: Étodié, en: Etodie}
aliases: [étodjé, etodjey]
summary:
  fr: Sauce diola de feuilles de manioc et d’oseille à l’arachide pilée, mangée avec le riz des rizières de Casamance.
  en: A Jola sauce of cassava and sorrel leaves with pounded peanuts, eaten with rice from the Casamance paddies.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: regional
keeps: 2
freezes: true
starch: {side: sn-riz-blanc, dish: {fr: Étodié, en: Etodie}, alternatives: [gn-fonio-nature]}
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy khaki, toppings: [smoked_fish, prawn]}
ingredients:
  - 300 g cassava_leaves | pilées | pounded
  - 100 g sorrel_leaves | hachées | chopped
  - 120 g peanut_flour
  - 150 g smoked_catfish | sans arêtes | boned
  - 20 g dried_shrimp
  - 20 g guedj
  - 1 onion | haché | chopped
  - 1 scotch_bonnet optional
  - 500 g broken_rice for_starch
  - salt
steps:
  - fr: Couvrez largement d’eau les feuilles de manioc et faites-les bouillir 40 min, marmite ouverte.
    en: Cover the cassava leaves with plenty of water and boil them uncovered for 40 min.
  - fr: Ajoutez l’oignon, le silure fumé, les crevettes séchées, le guedj et le piment entier, puis la poudre d’arachide. Mijotez 25 min en remuant de temps à autre.
    en: Add the onion, smoked catfish, dried shrimp, fermented fish and whole Scotch bonnet, then the ground peanuts. Simmer for 25 min, stirring now and then.
  - fr: Incorporez l’oseille, salez et laissez réduire 20 min à feu doux, jusqu’à ce que la sauce tienne sur la cuillère.
    en: Stir in the sorrel, season and reduce on low heat for 20 min, until the sauce holds on the spoon.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert et à feu doux dans une fois et demie son volume d’eau salée et servez l’étodié par-dessus.
    en: Meanwhile, cook the rice, covered, on low heat for 18 min in one and a half times its volume of salted water and serve the etodie on top.
    for_starch: true
