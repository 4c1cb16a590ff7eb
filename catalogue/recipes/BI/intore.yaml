title: {fr: Aubergines à l’arachide, en: Garden eggs in peanut sauce}
aliases: [intore]
summary:
  fr: Petites aubergines blanches dont la farine d’arachide adoucit l’amertume, servies à midi sur du riz.
  en: Small white aubergines, their bitterness softened by ground peanuts, served at midday on rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
starch: {side: tz-wali-mweupe, dish: {fr: Aubergines à l’arachide, en: Garden eggs in peanut sauce}, alternatives: [rw-ubugali, rw-ibijumba]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy tan, toppings: [aubergine cream]}
ingredients:
  - 9 african_aubergine
  - 70 g peanut_flour
  - 2 tomato
  - 1 leek
  - 1 tbsp vegetable_oil
  - 450 ml water
  - 290 g rice for_starch
  - salt
steps:
  - fr: Équeutez les aubergines, coupez-les en quatre et faites-les sauter 6 min dans l’huile avec le poireau et les tomates.
    en: Stem and quarter the aubergines and fry them for 6 min in the oil with the leek and tomatoes.
  - fr: Ajoutez la poudre d’arachide battue avec l’eau, salez et cuisez 20 min à feu doux.
    en: Add the ground peanuts whisked with the water, season and cook for 20 min over low heat.
  - fr: Pendant ce temps, faites cuire le riz 18 min dans une casserole fermée, avec le double de son volume d’eau salée.
    en: Meanwhile, cook the rice for 18 min in a closed pan with double its volume of salted water.
    for_starch: true
  - fr: Servez dès que les aubergines sont translucides et la sauce nappante.
    en: Serve as soon as the aubergines are translucent and the sauce coats them.
