title: {fr: Matangara, en: Matangara}
summary:
  fr: Tripes mijotées au curcuma et à l’ail, vendues à la louche dans les marchés de Katutura.
  en: Tripe stewed with turmeric and garlic, sold by the ladle in Katutura’s markets.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 195
frequency: everyday
keeps: 3
freezes: true
starch: {side: za-stywe-pap, dish: {fr: Matangara, en: Matangara}, alternatives: [na-oshifima, ci-riz-blanc]}
art: {vessel: enamel, plating: beside, base: mash white, sauce: chunky gold, toppings: [meat]}
ingredients:
  - 900 g tripe | nettoyées | cleaned
  - 2 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 3 clove garlic | râpées | grated
  - 1 tsp turmeric
  - 0.5 tsp chilli_powder optional
  - 2 tomato | hachées | chopped
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Coupez les tripes en carrés, blanchissez-les 5 min, changez l’eau et cuisez-les 2 h 30 à couvert, avec du sel.
    en: Cut the tripe into squares, blanch for 5 min, change the water and cook, covered and salted, for 2 h 30.
  - fr: Dans une autre marmite, dorez les oignons 6 min dans l’huile, puis réveillez-y l’ail, le curcuma et le piment.
    en: In another pot, brown the onions in the oil for 6 min, then fry the garlic, turmeric and chilli powder in it.
  - fr: Ajoutez les tomates, les tripes et deux louches de leur bouillon ; laissez épaissir 25 min.
    en: Add the tomatoes, the tripe and two ladles of its broth; let it thicken for 25 min.
  - fr: Pendant ce temps, faites gonfler la farine de maïs 22 min à feu doux dans deux fois son volume d’eau bouillante, en remuant le pap de temps en temps.
    en: Meanwhile, cook the maize flour over low heat for 22 min in twice its volume of boiling water, stirring the pap from time to time.
    for_starch: true
