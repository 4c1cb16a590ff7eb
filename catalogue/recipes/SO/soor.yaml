title: {fr: Soor iyo koosto, en: Soor iyo koosto}
aliases: [soor aux épinards]
summary:
  fr: Semoule de maïs moelleuse et sauce d’épinards à la tomate, le déjeuner des vallées agricoles.
  en: Soft maize grits with a spinach and tomato sauce, lunch in the farming valleys.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
goes_with: [so-basbaas]
starch: {side: so-soor-nature, dish: {fr: Koosto, en: Koosto}, alternatives: [mu-riz-blanc, so-kimis]}
art: {vessel: clay, plating: beside, base: mash white, sauce: leafy green red, toppings: [tomato]}
ingredients:
  - 300 g maize_grits for_starch
  - 1.2 l water for_starch
  - 25 g butter for_starch
  - 500 g spinach | hachés | chopped
  - 1 onion | haché | chopped
  - 3 tomato | en dés | diced
  - 2 tsp xawaash
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Faites revenir l’oignon 5 min dans l’huile, puis laissez-y fondre les tomates et le xawaash 15 min à feu doux, à couvert.
    en: Fry the onion in the oil for 5 min, then let the tomatoes and xawaash melt into it for 15 min over low heat, covered.
  - fr: Pendant ce temps, versez la semoule de maïs dans l’eau bouillante salée et laissez-la cuire 25 min à feu doux, en la remuant souvent.
    en: Meanwhile, pour the maize grits into the salted boiling water and cook over low heat for 25 min, stirring often.
    for_starch: true
  - fr: Ajoutez les épinards aux tomates, salez et cuisez 6 min.
    en: Add the spinach to the tomatoes, season and cook for 6 min.
  - fr: Écrasez le beurre dans le soor et tassez-le sur un plat. Creusez un puits et remplissez-le de sauce.
    en: Mash the butter into the soor and press it onto a dish. Make a well and fill it with the sauce.
    for_starch: true
