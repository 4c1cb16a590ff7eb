title: {fr: Riz frit mauricien, en: Mauritian fried rice}
aliases: [diri frir]
summary:
  fr: Riz sauté aux crevettes et à l’œuf, servi le soir avec un chatini de pommes d’amour.
  en: Rice fried with prawns and egg, served in the evening with a fresh tomato relish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
art: {vessel: plate, plating: crown, base: rice tan, toppings: [prawn, peas, carrot, tomato]}
ingredients:
  - 280 g basmati_rice
  - 300 g prawns | décortiquées | shelled
  - 3 egg
  - 1 carrot | en très petits dés | very finely diced
  - 100 g peas
  - 3 tbsp soy_sauce
  - 2.5 tbsp vegetable_oil
  - 4 spring_onion | ciselés | chopped
  - 2 tomato
  - 1 green_chilli optional
steps:
  - fr: Cuisez le riz 9 min à l’eau, égouttez-le ferme et étalez-le pour qu’il sèche.
    en: Boil the rice for 9 min, drain while firm and spread it out to dry.
  - fr: Pendant ce temps, hachez les tomates et le piment avec un peu d’oignon vert pour le chatini.
    en: Meanwhile, chop the tomatoes and chilli with a little of the spring onion for the relish.
  - fr: Faites sauter la carotte, les petits pois et les crevettes 5 min dans l’huile, poussez-les de côté et brouillez les œufs.
    en: Stir-fry the carrot, peas and prawns in the oil for 5 min, push aside and scramble the eggs.
  - fr: Ajoutez le riz, la sauce soja et le reste d’oignons verts, et faites sauter 4 min, jusqu’à ce que les grains crépitent.
    en: Add the rice, soy sauce and remaining spring onions, and toss for 4 min, until the grains crackle.
