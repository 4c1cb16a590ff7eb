title: {fr: Sauce gombo frais à la viande, en: Fresh okra sauce with beef}
aliases: [sauce verte, moulah daraba]
summary:
  fr: La sauce verte de tous les jours, où le gombo est battu dans un jus de viande aux oignons bien roussis.
  en: The everyday green sauce, in which okra is whisked into a meat gravy of well-browned onions.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 3
freezes: true
starch: {side: td-boule-de-mais, dish: {fr: Sauce gombo frais à la viande, en: Fresh okra sauce with beef}, alternatives: [td-boule-de-mil, td-kissar, td-boule-de-riz]}
art: {vessel: calabash, plating: beside, base: ball cream, sauce: okra green, toppings: [meat]}
ingredients:
  - 400 g beef | en petits morceaux | in small pieces
  - 400 g okra
  - 2 onion | émincés | sliced
  - 3 clove garlic
  - 1 pinch potash | natron | natron
  - 1 green_chilli optional
  - 3 tbsp peanut_oil
  - 800 ml water | pour la sauce | for the sauce
  - 340 g maize_flour for_starch
  - 1.1 l water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Laissez roussir les oignons et le bœuf 12 min dans l’huile. Versez l’eau de la sauce, salez et cuisez 40 min à couvert.
    en: Let the onions and beef brown in the oil for 12 min. Pour in the water for the sauce, season and cook for 40 min with the lid on.
  - fr: Pendant ce temps, montez la boule en tournant la farine de maïs 18 min dans son eau bouillante. Moulez-la et couvrez-la.
    en: Meanwhile, make the boule by stirring the maize flour in its boiling water for 18 min. Mould it and cover it.
    for_starch: true
  - fr: Ajoutez à la viande les gombos hachés, la potasse et le piment, et laissez bouillir 12 min sans couvercle.
    en: Add the chopped okra, potash and chilli to the meat, and boil for 12 min with no lid.
  - fr: Finissez par l’ail pilé et fouettez entre les morceaux, jusqu’à ce que la sauce soit unie.
    en: Finish with the pounded garlic and whisk between the pieces, until the sauce is even.
