title: {fr: Poulet frit et nshima, en: Fried chicken and nshima}
aliases: [nshima na nkuku, inkoko]
summary:
  fr: Poulet épicé doré à la poêle, sa sauce tomate servie à part, le déjeuner du dimanche en ville.
  en: Spiced chicken browned in the pan, with its tomato gravy served apart, Sunday lunch in town.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
occasions: [ceremony, christmas]
keeps: 2
goes_with: [zm-kalembula]
starch: {side: zm-nshima, dish: {fr: Poulet frit et sa sauce, en: Fried chicken with gravy}, alternatives: [tz-wali-mweupe]}
art: {vessel: enamel, plating: beside, base: ball, sauce: smooth red, toppings: [drumstick]}
ingredients:
  - 1 kg chicken | en morceaux | in pieces
  - 2 tsp paprika
  - 1 tsp garlic_powder
  - 1.5 tsp salt
  - 250 ml water
  - 4 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 4 tomato | râpées | grated
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 330 g maize_flour for_starch
steps:
  - fr: Frottez le poulet de paprika, d’ail en poudre et de sel. Cuisez-le 22 min à couvert avec l’eau, puis égouttez-le en gardant le jus.
    en: Rub the chicken with the paprika, garlic powder and salt. Cook it with the water for 22 min, covered, then drain, saving the juices.
  - fr: Épongez-le et faites-le frire 12 min dans l’huile, en le tournant, jusqu’à ce qu’il soit croustillant et sans trace rosée à l’os. Tenez-le au chaud.
    en: Pat it dry and fry in the oil for 12 min, turning, until crisp and with no trace of pink at the bone. Keep it warm.
  - fr: Videz presque toute l’huile, ajoutez l’oignon, les tomates et le jus, et laissez réduire 15 min. Présentez la sauce dans un bol, avec le poulet.
    en: Tip out most of the oil, add the onion, tomatoes and juices, and reduce for 15 min. Bring the gravy in a bowl, with the chicken.
  - fr: Pendant ce temps, versez un tiers de la farine de maïs dans l’eau tiède et faites bouillir 10 min ; ajoutez le reste et lissez le nshima à la spatule.
    en: Meanwhile, pour a third of the maize flour into the warm water and boil for 10 min; add the rest and smooth the nshima with a cooking stick.
    for_starch: true
