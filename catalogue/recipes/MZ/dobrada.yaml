title: {fr: Dobrada com feijão, en: Dobrada com feijão}
aliases: [dobrada moçambicana]
summary:
  fr: Tripes aux haricots et aux carottes relevées de piri-piri, le déjeuner copieux des baraques de marché.
  en: Tripe with beans and carrots, sharpened with piri-piri, the filling lunch of market stalls.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 145
frequency: sometimes
keeps: 3
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Dobrada com feijão, en: Dobrada com feijão}, alternatives: [mz-xima]}
art: {vessel: clay, plating: beside, base: rice, sauce: beans orange, toppings: [meat beige, carrot]}
ingredients:
  - 850 g tripe
  - 1 lemon
  - 2 tin tinned_white_beans
  - 3 carrot
  - 4 tomato | concassées | chopped
  - 2 onion | hachés | chopped
  - 1 tsp curry_powder
  - 2 bird_chilli optional
  - 3 tbsp vegetable_oil
  - 420 g rice for_starch
  - salt
steps:
  - fr: Frottez les tripes avec le citron, rincez-les et faites-les cuire 1 h 35 à l’eau. Coupez-les en carrés.
    en: Scrub the tripe with the lemon, rinse and boil for 1 h 35. Cut it into squares.
  - fr: Faites revenir les oignons, les tomates, les piments et le curry 10 min dans l’huile.
    en: Fry the onions, tomatoes, chillies and curry powder in the oil for 10 min.
  - fr: Ajoutez les tripes, les carottes en rondelles, les haricots égouttés, du sel et de l’eau à niveau. Laissez mijoter 28 min.
    en: Add the tripe, sliced carrots, drained beans, salt and water to the same level. Simmer for 28 min.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert dans deux fois son volume d’eau salée, et servez-le avec les tripes.
    en: Meanwhile, cook the rice, covered, for 18 min in twice its volume of salted water, and serve it with the tripe.
    for_starch: true
