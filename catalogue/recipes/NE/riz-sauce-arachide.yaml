title: {fr: Riz sauce arachide, en: Rice with peanut sauce}
aliases: [miyar gyada]
summary:
  fr: Une sauce d’arachide au mouton et à la courge, l’un des « riz-sauce » de midi à Niamey.
  en: A peanut sauce with mutton and squash, one of Niamey’s midday rice-and-sauce plates.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce arachide au mouton, en: Peanut and mutton sauce}, alternatives: [ne-touwo-de-mil, ne-touwo-de-mais, ng-tuwo-shinkafa]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth caramel, toppings: [meat, pumpkin]}
ingredients:
  - 400 g lamb | en petits morceaux | in small pieces
  - 2 onion | hachés | chopped
  - 1 tbsp peanut_oil
  - 2 tbsp tomato_paste
  - 10 g ginger | pilé | pounded
  - 1 tbsp soumbala
  - 1.1 l water | pour la sauce | for the sauce
  - 110 g peanut_paste
  - 300 g pumpkin | en cubes | cubed
  - 1 red_chilli optional
  - 360 g rice for_starch
  - salt
steps:
  - fr: Faites suer le mouton salé et les oignons 8 min dans l’huile. Ajoutez le concentré de tomate, le gingembre, le soumbala et l’eau, et cuisez 35 min à couvert.
    en: Sweat the salted mutton and the onions in the oil for 8 min. Add the tomato purée, ginger, locust beans and water, and cook, covered, for 35 min.
  - fr: Détendez la pâte d’arachide avec du bouillon et reversez-la, puis ajoutez le potiron et le piment entier.
    en: Loosen the peanut butter with some broth and pour it back in, then add the pumpkin and whole chilli.
  - fr: Laissez cuire 30 min à petit feu, couvercle de travers, jusqu’à ce que la sauce ne mousse plus.
    en: Cook on a low flame with the lid askew for 30 min, until the sauce stops foaming.
  - fr: Pendant ce temps, mettez le riz lavé dans le double de son volume d’eau bouillante salée et tenez-le 18 min à couvert, sur feu doux.
    en: Meanwhile, put the washed rice in double its volume of boiling salted water and keep it covered over low heat for 18 min.
    for_starch: true
