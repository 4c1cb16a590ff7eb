title: {fr: Poisson séché à la tomate, en: Dried fish with tomato}
aliases: [trondro maina, trondro maina sy voatabia]
summary:
  fr: Poisson séché frit puis confit dans la tomate, si relevé qu’un morceau fait passer une assiette de riz.
  en: Dried fish fried and then stewed down in tomato, so savoury that one piece sees off a plate of rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
freezes: true
goes_with: [mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Poisson séché à la tomate, en: Dried fish with tomato}, alternatives: [mg-vary-sosoa, cm-manioc-bouilli]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky rust, toppings: [smoked_fish]}
ingredients:
  - 220 g dried_fish
  - 3 tbsp vegetable_oil
  - 2 onion | émincés | sliced
  - 10 g ginger | râpé | grated
  - 4 tomato | concassées | chopped
  - 150 ml water
  - 400 g rice for_starch
steps:
  - fr: Faites tremper le poisson séché 20 min dans de l’eau chaude, grattez les écailles, rincez-le et cassez-le en morceaux.
    en: Soak the dried fish in hot water for 20 min, scrape off the scales, rinse it and break it into pieces.
  - fr: Essuyez-les et faites-les dorer 5 min dans l’huile, puis ajoutez les oignons et le gingembre pour 3 min.
    en: Wipe them and brown in the oil for 5 min, then add the onions and ginger for 3 min.
  - fr: Ajoutez les tomates et l’eau, et laissez réduire 18 min à feu doux. Le poisson suffit à assaisonner la sauce.
    en: Add the tomatoes and water, and reduce on low heat for 18 min. The fish is enough to season the sauce.
  - fr: Pendant ce temps, cuisez le riz nature 20 min en cocotte fermée, l’eau le dépassant d’une phalange.
    en: Meanwhile, cook the rice plain for 20 min in a closed pot, the water a knuckle higher than the grains.
    for_starch: true
