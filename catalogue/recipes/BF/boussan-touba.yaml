title: {fr: Boussan touba, en: Boussan touba}
aliases: [boussang touba, can-sa, san sa, crêpes bissa]
summary:
  fr: Les crêpes de farine de haricot du pays bissa, arrosées d’huile, qui font un repas comme un en-cas.
  en: The bean flour pancakes of Bissa country, drizzled with oil and eaten as a meal or a snack.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: regional
keeps: 1
art: {vessel: calabash, plating: pile, toppings: [round_pancake gold], finish: spice}
ingredients:
  - 360 g cowpea_flour
  - 600 ml water | tiède | lukewarm
  - 2 pinch potash
  - 5 tbsp peanut_oil
  - 0.5 tsp chilli_powder optional
  - 0.75 tsp salt | pour la pâte | for the batter
  - 2 pinch salt | pour servir | to serve
steps:
  - fr: Dissolvez la potasse dans l’eau. Versez peu à peu sur la farine de niébé en fouettant, salez et laissez reposer 15 min.
    en: Dissolve the potash in the water. Whisk it gradually into the bean flour, season and rest for 15 min.
  - fr: Battez la pâte 5 min pour l’alléger. Elle doit napper la louche ; détendez-la avec un peu d’eau si elle a trop épaissi.
    en: Beat the batter for 5 min to lighten it. It should coat the ladle; thin it with a little water if it has thickened too much.
  - fr: Graissez d’un peu d’huile d’arachide une grande poêle antiadhésive, sur feu moyen. Versez-y de petites louches de pâte et étalez-les en ronds minces.
    en: Grease a large non-stick pan with a little of the peanut oil over medium heat. Pour in small ladles of batter and spread them into thin rounds.
  - fr: Cuisez 3 min, jusqu’à ce que le dessus soit sec, puis 3 min sur l’autre face ; le cœur ne doit plus être pâteux. Empilez les crêpes sous un linge au fil des fournées.
    en: Cook for 3 min, until the tops are dry, then for 3 min on the other side; the middle must no longer be pasty. Stack each batch under a cloth.
  - fr: Arrosez du reste d’huile et servez chaud, avec le piment mêlé d’un peu de sel.
    en: Drizzle with the remaining oil and serve hot, with the chilli powder mixed with a little salt.
