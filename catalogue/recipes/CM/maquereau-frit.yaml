title: {fr: Maquereau frit et miondo, en: Fried mackerel with miondo}
aliases: [poisson frit]
summary:
  fr: Tronçons de maquereau croustillants sous une friture d’oignons, un dîner rapide avec des bâtons de manioc.
  en: Crisp chunks of mackerel under fried onions, a quick dinner with cassava sticks.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: enamel, plating: beside, base: sticks, sauce: onion red, toppings: [fish_steak brown]}
ingredients:
  - 3 mackerel | vidés | gutted
  - 3 clove garlic
  - 0.5 tsp white_pepper
  - 2 onion
  - 2 tomato
  - 0.5 scotch_bonnet
  - 4 tbsp vegetable_oil
  - 4 cassava_stick | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Coupez les maquereaux en tronçons, séchez-les et frottez-les d’ail écrasé, de poivre blanc et de sel.
    en: Cut the mackerel into chunks, dry them and rub with the crushed garlic, white pepper and salt.
  - fr: Poêlez-les 10 min dans l’huile bien chaude, en ne les retournant que lorsque la peau se décolle d’elle-même de la poêle.
    en: Pan-fry for 10 min in the hot oil, turning only when the skin comes away from the pan easily.
  - fr: Retirez le poisson et faites sauter à sa place les oignons, les tomates et le piment émincés 5 min.
    en: Remove the fish and fry the sliced onions, tomatoes and Scotch bonnet in its place for 5 min.
  - fr: Salez, versez sur le poisson et servez avec les bâtons de manioc réchauffés et déballés.
    en: Season, spoon over the fish and serve with the warmed, unwrapped cassava sticks.
