title: {fr: Konkoé, en: Konkoe}
aliases: [konkoé touré gbéli, sauce konkoé]
summary:
  fr: Mâchoiron fumé mijoté à l’huile rouge avec de gros légumes, la fierté de la Basse-Guinée.
  en: Smoked sea catfish simmered in red oil with chunky vegetables, the pride of Lower Guinea.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
festive: true
frequency: everyday
keeps: 2
goes_with: [gn-puree-de-piment, gn-djindjan]
starch: {side: gn-riz-etuve, dish: {fr: Konkoé, en: Konkoe}, alternatives: [gn-fonio-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red orange, toppings: [smoked_fish, aubergine, cassava, okra]}
ingredients:
  - 450 g smoked_catfish | mâchoiron de préférence | sea catfish if possible
  - 5 tbsp palm_oil
  - 2 onion
  - 4 tomato
  - 3 spring_onion
  - 250 g cassava | pelé, sans sa fibre centrale | peeled and cored
  - 1 aubergine | en quartiers | quartered
  - 4 okra
  - 1 scotch_bonnet optional
  - 400 g parboiled_rice for_starch
  - salt
steps:
  - fr: Lavez le silure fumé à l’eau chaude pour enlever la suie, coupez ses épines et partagez-le en gros tronçons.
    en: Wash the soot off the smoked catfish in hot water, snip off its spines and divide it into large pieces.
  - fr: Pilez les oignons, les tomates et les oignons verts. Faites-les frire 10 min dans l’huile de palme avec le poisson.
    en: Pound the onions, tomatoes and spring onions. Fry them in the palm oil with the fish for 10 min.
  - fr: Couvrez d’eau, salez, ajoutez le manioc et cuisez 15 min. Ajoutez l’aubergine, les gombos et le piment entier, et laissez cuire 25 min, jusqu’à ce que le manioc soit tendre et la sauce cerclée de rouge.
    en: Cover with water, season, add the cassava and cook for 15 min. Add the aubergine, okra and whole Scotch bonnet, and cook for 25 min, until the cassava is tender and the sauce rimmed with red.
  - fr: Pendant ce temps, cuisez le riz 22 min à couvert et à petit feu dans le double de son volume d’eau salée. Versez le konkoé dessus sans briser les tronçons.
    en: Meanwhile, cook the rice, covered, on low heat for 22 min in double its volume of salted water. Spoon the konkoe over it without breaking the pieces.
    for_starch: true
