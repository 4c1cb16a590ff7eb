title: {fr: Saga saga, en: Saga saga}
aliases: [saka saka malien, sauce feuilles de patate]
summary:
  fr: Feuilles de patate douce fondues à l’huile rouge avec du bœuf et du poisson fumé, un déjeuner d’hivernage à Bamako et Sikasso.
  en: Sweet potato leaves cooked down in red oil with beef and smoked fish, a rainy-season lunch in Bamako and Sikasso.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Saga saga, en: Saga saga}, alternatives: [gn-fonio-nature, ml-gnegnekini-nature, sn-thiere-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy dark_green red, toppings: [meat, aubergine light_green]}
ingredients:
  - 400 g beef | en cubes | cubed
  - 5 tbsp palm_oil
  - 2 onion | hachés | chopped
  - 2 tomato | concassées | chopped
  - 500 g sweet_potato_leaves
  - 80 g smoked_catfish | émietté, sans arêtes | flaked, bones removed
  - 2 african_aubergine | en moitiés | halved
  - 1 tbsp soumbala
  - 4 okra | finement hachés | finely chopped
  - 500 g rice for_starch
  - salt
steps:
  - fr: Saisissez le bœuf dans l’huile de palme avec les oignons et les tomates, 10 min à feu assez vif. Recouvrez d’eau et cuisez 30 min.
    en: Sear the beef in the palm oil with the onions and tomatoes, 10 min over fairly high heat. Cover with water and cook for 30 min.
  - fr: Pendant ce temps, lavez les feuilles de patate douce, serrez-les en bottes et émincez-les le plus finement possible.
    en: Meanwhile, wash the sweet potato leaves, bunch them tightly and shred them as finely as you can.
  - fr: Ajoutez-les avec le silure fumé, les aubergines, le soumbala, les gombos et du sel. Laissez réduire 40 min à découvert, jusqu’à entendre la sauce grésiller.
    en: Add them with the smoked catfish, aubergines, locust beans, okra and salt. Reduce uncovered for 40 min, until you hear the sauce sizzle.
  - fr: Pendant ce temps, laissez le riz absorber le double de son volume d’eau salée, 18 min à couvert et à feu doux. Servez-le sous les feuilles.
    en: Meanwhile, let the rice absorb double its volume of salted water, 18 min under a lid on low heat. Serve it under the greens.
    for_starch: true
