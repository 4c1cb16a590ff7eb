title: {fr: Marara, en: Marara}
aliases: [marrara, abats à la tchadienne]
summary:
  fr: Tripes, foie et rognons mijotés à l’oignon, le plat que l’on mange tôt le matin près des marchés.
  en: Tripe, liver and kidneys stewed with onion, eaten early in the morning near the markets.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 120
frequency: sometimes
occasions: [eid_adha]
keeps: 2
freezes: true
starch: {side: sn-pain, dish: {fr: Marara, en: Marara}, alternatives: [td-kissar]}
art: {vessel: enamel, plating: beside, base: baguette, sauce: onion brown, toppings: [meat tan, lime]}
ingredients:
  - 450 g tripe | lavées | washed
  - 200 g lamb_liver
  - 150 g kidney
  - 3 onion | hachés | chopped
  - 2 tomato | concassées | chopped
  - 1 tsp cumin
  - 0.5 tsp chilli_powder optional
  - 2 tbsp vegetable_oil
  - 1 lime
  - 1.5 baguette for_starch
  - salt
steps:
  - fr: Coupez les tripes en petits carrés et faites-les bouillir 1 h 20.
    en: Cut the tripe into small squares and boil for 1 h 20.
  - fr: Faites blondir les oignons 8 min dans l’huile, ajoutez les tripes égouttées, les tomates, le cumin, du sel et une louche d’eau, et cuisez 12 min.
    en: Soften the onions in the oil for 8 min, add the drained tripe, tomatoes, cumin, salt and a ladle of water, and cook for 12 min.
  - fr: Ajoutez le foie et les rognons parés, en dés. Comptez 10 min, jusqu’à ce qu’ils ne soient plus rosés.
    en: Add the trimmed, diced liver and kidneys. Allow 10 min, until no longer pink.
  - fr: Relevez de piment et de citron vert.
    en: Sharpen with the chilli and lime.
  - fr: Rompez la baguette et servez-vous-en pour manger à même le plat.
    en: Tear up the baguette and use it to eat straight from the dish.
    for_starch: true
