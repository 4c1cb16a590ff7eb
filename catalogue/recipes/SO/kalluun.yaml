title: {fr: Maraq kalluun, en: Maraq kalluun}
aliases: [maraq malaay]
summary:
  fr: Thazard poché dans une sauce tomate au tamarin, avec du riz, le dîner de la côte du Benadir.
  en: Kingfish poached in a tamarind tomato sauce, with rice, supper on the Benadir coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
goes_with: [so-basbaas]
starch: {side: mu-riz-blanc, dish: {fr: Maraq kalluun, en: Maraq kalluun}, alternatives: [so-soor-nature, so-baasto-cad]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth rust, toppings: [fish_steak, chilli green]}
ingredients:
  - 600 g kingfish | en darnes | in steaks
  - 280 g basmati_rice for_starch
  - 1 onion | haché | chopped
  - 3 clove garlic | hachées | chopped
  - 4 tomato | mixées | blended
  - 2 tsp xawaash
  - 20 g tamarind | sans graines | seedless
  - 2 tbsp vegetable_oil
  - 200 ml water
  - salt
steps:
  - fr: Faites revenir l’oignon, l’ail et le xawaash 4 min dans l’huile.
    en: Fry the onion, garlic and xawaash in the oil for 4 min.
  - fr: Ajoutez les tomates et le tamarin dissous dans l’eau, salez et faites bouillir 10 min.
    en: Add the tomatoes and the tamarind dissolved in the water, season and boil for 10 min.
  - fr: Pendant ce temps, faites bouillir le riz 10 min à grande eau salée, égouttez-le et couvrez-le.
    en: Meanwhile, boil the rice in plenty of salted water for 10 min, drain and cover it.
    for_starch: true
  - fr: Couchez le thazard dans la sauce, 4 min par face, jusqu’à ce qu’il soit opaque.
    en: Lay the kingfish in the sauce for 4 min a side, until opaque.
  - fr: Servez sur le riz.
    en: Serve on the rice.
    for_starch: true
