title: {fr: Riz sauce arachide à l’oseille, en: Rice with peanut and sorrel sauce}
summary:
  fr: La sauce d’arachide du Sud, au bœuf, relevée d’une poignée d’oseille et servie sur le riz du Logone.
  en: The peanut sauce of the south, with beef and a handful of sorrel, served on rice from the Logone.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce arachide à l’oseille, en: Peanut and sorrel sauce}, alternatives: [td-boule-de-sorgho, td-boule-de-mil]}
art: {vessel: clay, plating: beside, base: rice white, sauce: smooth caramel, toppings: [meat, leaves]}
ingredients:
  - 400 g beef | en cubes | cubed
  - 130 g peanut_paste
  - 80 g sorrel_leaves
  - 1 onion
  - 2 tomato
  - 2 clove garlic
  - 0.5 tsp chilli_powder optional
  - 1 tbsp peanut_oil
  - 950 ml water
  - 330 g rice for_starch
  - salt
steps:
  - fr: Colorez le bœuf 7 min dans l’huile avec l’oignon haché. Ajoutez les tomates et l’ail écrasés, l’eau et du sel, et laissez bouillir 30 min à couvert.
    en: Brown the beef in the oil for 7 min with the chopped onion. Add the crushed tomatoes and garlic, the water and salt, and boil under a lid for 30 min.
  - fr: Prélevez du jus pour délayer la pâte d’arachide, reversez avec le piment et cuisez 20 min à feu doux en grattant le fond.
    en: Ladle out some liquid to thin the peanut paste, pour it back with the chilli powder and cook for 20 min on low, scraping the base.
  - fr: Pendant ce temps, lavez le riz et cuisez-le 18 min à couvert, avec de l’eau salée jusqu’à une phalange au-dessus des grains.
    en: Meanwhile, wash the rice and cook it, covered, for 18 min with salted water to one knuckle above it.
    for_starch: true
  - fr: Ajoutez l’oseille ciselée à la sauce et laissez-la fondre 10 min.
    en: Add the shredded sorrel to the sauce and let it dissolve for 10 min.
