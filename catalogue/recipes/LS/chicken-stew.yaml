title: {fr: Poulet au curry doux et riz, en: Curried chicken stew with rice}
aliases: [nama ea khoho]
summary:
  fr: Le poulet des dimanches et des visites, bouilli puis doré dans sa graisse avec un peu de curry.
  en: The chicken for Sundays and visitors, boiled and then browned in its own fat with a little curry powder.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
festive: true
frequency: everyday
keeps: 3
freezes: true
goes_with: [za-beetroot-salad]
starch: {side: ci-riz-blanc, dish: {fr: Poulet au curry doux, en: Curried chicken stew}, alternatives: [za-stywe-pap, za-samp]}
art: {vessel: enamel, plating: beside, base: rice, sauce: onion gold, toppings: [drumstick, carrot]}
ingredients:
  - 1 kg chicken | découpé | jointed
  - 500 ml water
  - 1 tbsp vegetable_oil
  - 2 onion | émincés | sliced
  - 2 carrot | en dés | diced
  - 1 tbsp curry_powder
  - 320 g rice for_starch
  - salt
steps:
  - fr: Pochez le poulet 25 min dans l’eau salée, puis versez le bouillon dans un pichet.
    en: Poach the chicken in the salted water for 25 min, then pour the broth off into a jug.
  - fr: Ajoutez l’huile dans la marmite et laissez les morceaux colorer 10 min avec les oignons et le curry.
    en: Add the oil to the pot and let the pieces colour for 10 min with the onions and curry powder.
  - fr: Rendez-leur le bouillon, ajoutez les carottes et faites réduire 18 min ; la chair ne doit plus être rose à l’os.
    en: Pour the broth back in, add the carrots and reduce for 18 min; the flesh must not be pink at the bone.
  - fr: Pendant ce temps, faites cuire le riz 15 min dans une casserole d’eau salée et passez-le.
    en: Meanwhile, cook the rice for 15 min in a pan of salted water and strain it.
    for_starch: true
