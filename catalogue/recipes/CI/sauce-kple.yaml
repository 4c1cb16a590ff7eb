title: {fr: Sauce kplé, en: Kplé wild mango seed sauce}
aliases: [kplé, sioko, kaklou, sauce longaire]
summary:
  fr: Sauce filante aux amandes de mangue sauvage, servie dans l’Ouest avec du riz ou du placali.
  en: A stretchy sauce of wild mango kernels, served in the west with rice or placali.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: regional
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce kplé, en: Kplé wild mango seed sauce}, alternatives: [ci-placali-nature, ci-foutou-banane-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth brown, toppings: [meat dark_brown, smoked_fish, chilli]}
ingredients:
  - 60 g ogbono | moulu | ground
  - 300 g smoked_beef | en morceaux | in pieces
  - 120 g smoked_catfish | sans arêtes | boned
  - 1 onion
  - 4 bird_chilli optional
  - 1 tbsp palm_oil
  - 1.1 l water
  - 320 g rice for_starch
  - salt
steps:
  - fr: Rincez le bœuf fumé et attendrissez-le 40 min à couvert dans l’eau, avec l’oignon et les piments pilés.
    en: Rinse the smoked beef and simmer it, covered, in the water for 40 min with the pounded onion and chillies.
  - fr: Travaillez l’ogbono avec l’huile de palme tiède pour défaire tous les grumeaux.
    en: Work the ogbono into the lukewarm palm oil until no lumps are left.
  - fr: Fouettez cette pâte dans le bouillon et ajoutez le silure fumé. Cuisez 20 min sans couvercle, jusqu’à ce que la sauce tire de longs fils. Salez.
    en: Whisk this paste into the broth and add the smoked catfish. Cook for 20 min without a lid, until the sauce draws long threads. Season.
  - fr: Pendant ce temps, cuisez le riz 20 min à couvert et à feu doux, dans deux fois son volume d’eau salée. Servez-le nappé de kplé.
    en: Meanwhile, cook the rice, covered, on low for 20 min in twice its volume of salted water. Serve it under the kplé.
    for_starch: true
