title: {fr: Doungouri wassalé, en: Doungouri wassale}
aliases: [couscous de niébé, béroua]
summary:
  fr: Un couscous roulé dans la farine de niébé, cuit deux fois à la vapeur et assaisonné d’oignons frits.
  en: A couscous rolled from bean flour, steamed twice and dressed with fried onions.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: enamel, plating: crown, base: couscous tan, toppings: [onion caramel, tomato]}
ingredients:
  - 360 g cowpea_flour
  - 350 ml water
  - 1 tsp salt
  - 3 onion | émincés | sliced
  - 4 tbsp peanut_oil
  - 2 tomato | en dés | diced
  - 0.5 tsp chilli_powder optional
steps:
  - fr: Salez l’eau. Aspergez-en la farine de niébé, sans en employer plus de la moitié, en tournant la main à plat pour former de petits grains. Passez-les au gros tamis.
    en: Salt the water. Flick no more than half of it over the bean flour, circling with a flat hand to form small grains. Push them through a coarse sieve.
  - fr: Cuisez-les 25 min à la vapeur, sur un linge, sans les tasser.
    en: Steam them on a cloth for 25 min, without packing them down.
  - fr: Cassez le bloc dans un plat, faites-lui boire le reste de l’eau et remettez 25 min à la vapeur, jusqu’à ce que le goût de cru ait disparu.
    en: Break up the block in a dish, let it absorb the remaining water and steam for another 25 min, until the raw taste has gone.
  - fr: Pendant ce temps, faites frire les oignons 12 min dans l’huile, puis les tomates et le piment avec eux 3 min. Mélangez aux grains chauds.
    en: Meanwhile, fry the onions in the oil for 12 min, then the tomatoes and chilli with them for 3 min. Mix into the hot grains.
