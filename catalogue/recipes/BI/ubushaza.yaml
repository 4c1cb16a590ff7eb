title: {fr: Petits pois et riz, en: Peas and rice}
aliases: [ubushaza, umuceri n’ubushaza]
summary:
  fr: Petits pois des hauteurs du Mugamba en sauce tomate, qui changent des haricots le dimanche.
  en: Peas from the Mugamba heights in tomato sauce, a Sunday change from beans.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Petits pois en sauce, en: Stewed peas}, alternatives: [rw-ibijumba]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky red, toppings: [peas, carrot]}
ingredients:
  - 550 g peas
  - 2 carrot | en petits dés | finely diced
  - 450 ml water
  - 3 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 2 clove garlic | écrasé | crushed
  - 3 tbsp tomato_paste
  - 320 g rice for_starch
  - salt
steps:
  - fr: Faites bouillir les petits pois et les carottes 10 min dans l’eau salée.
    en: Boil the peas and carrots in the salted water for 10 min.
  - fr: Dans une cocotte, faites blondir les oignons et l’ail 6 min dans l’huile, puis frire le concentré de tomate 2 min.
    en: In a casserole, lightly brown the onions and garlic in the oil for 6 min, then fry the tomato purée for 2 min.
  - fr: Renversez-y les légumes avec leur eau et laissez réduire 15 min, jusqu’à ce que l’huile rougisse en surface.
    en: Empty in the vegetables with their water and reduce for 15 min, until the oil shows red on top.
  - fr: Pendant ce temps, couvrez le riz lavé du double de son volume d’eau salée et cuisez-le 17 min à feu doux, sous un couvercle lesté.
    en: Meanwhile, cover the washed rice with double its volume of salted water and cook gently for 17 min under a weighted lid.
    for_starch: true
