title: {fr: Maquereau frit et miondo, en: Fried mackerel with miondo}
aliases: [poisson frit]
summary:
  fr: Tronçons de maquereau croustillants sous une friture d’oignons, un dîner rapide avec des bâtons de manioc.
  en: Crisp chunks of mackerel under fried onions, a quick dinner with cassava sticks.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
goes_with: [cm-sauce-piment]
starch: {side: cm-baton-de-manioc, dish: {fr: Maquereau frit, en: Fried mackerel}, alternatives: [cm-plantains-frits, ci-riz-blanc]}
art: {vessel: enamel, plating: beside, base: sticks, sauce: onion red, toppings: [fish_steak brown]}
ingredients:
  - 3 mackerel | vidés | gutted
  - 3 clove garlic
  - 0.5 tsp white_pepper
  - 2 onion
  - 2 tomato
  - 0.5 scotch_bonnet optional
  - 4 tbsp vegetable_oil
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Coupez les maquereaux en tronçons, séchez-les et frottez-les d’ail écrasé, de poivre blanc et de sel.
    en: Cut the mackerel into chunks, dry them and rub with the crushed garlic, white pepper and salt.
  - fr: Poêlez-les 10 min dans l’huile bien chaude, en ne les retournant que lorsque la peau se décolle d’elle-même de la poêle.
    en: Pan-fry for 10 min in the hot oil, turning only when the skin comes away from the pan easily.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec le maquereau.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the mackerel.
    for_starch: true
  - fr: Retirez le poisson et faites sauter à sa place les oignons, les tomates et le piment émincés 5 min.
    en: Remove the fish and fry the sliced onions, tomatoes and Scotch bonnet in its place for 5 min.
  - fr: Salez et versez sur le poisson.
    en: Season and spoon over the fish.
