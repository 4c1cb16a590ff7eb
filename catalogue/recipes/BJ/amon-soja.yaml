title: {fr: Fromage de soja en friture, en: Soya cheese in fried tomato}
aliases: [amon soja]
summary:
  fr: Le caillé de soja qui remplace la viande dans les cantines du Centre et du Nord, sur du riz.
  en: The soya curd that replaces meat in the canteens of central and northern Benin, over rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
starch: {side: ci-riz-blanc, dish: {fr: Fromage de soja en friture, en: Soya cheese in fried tomato}, alternatives: [bj-pate-de-mais, bj-akassa-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: onion red, toppings: [square gold, chilli green]}
ingredients:
  - 400 g tofu | ferme, en cubes | firm, cubed
  - 3 clove garlic
  - 15 g ginger
  - 5 tomato | écrasées | crushed
  - 2 onion | émincés | sliced
  - 0.5 tsp chilli_powder optional
  - 3 tbsp vegetable_oil
  - 280 g rice for_starch
  - salt
steps:
  - fr: Pochez le tofu 8 min dans un peu d’eau bien salée avec l’ail et le gingembre pilés. Égouttez-le en gardant ce jus.
    en: Poach the tofu for 8 min in a little well-salted water with the pounded garlic and ginger. Drain it, keeping the liquid.
  - fr: Séchez les cubes, faites-les dorer 7 min dans l’huile et sortez-les.
    en: Dry the cubes, brown them in the oil for 7 min and take them out.
  - fr: Faites fondre les oignons, les tomates et le piment 15 min dans la même poêle, avec un peu du jus, en remettant le tofu à mi-cuisson.
    en: Cook down the onions, tomatoes and chilli powder in the same pan for 15 min with a little of the liquid, returning the tofu halfway.
  - fr: Pendant ce temps, cuisez le riz 15 min à l’eau frémissante salée et servez-le égoutté sous la friture.
    en: Meanwhile, simmer the rice in salted water for 15 min and serve it drained under the sauce.
    for_starch: true
