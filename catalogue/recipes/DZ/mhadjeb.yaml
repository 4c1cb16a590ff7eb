title: {fr: Mhadjeb, en: Mhadjeb}
aliases: [mahdjouba, mahjouba, mhajeb, محاجب, محجوبة]
summary:
  fr: Crêpes de semoule pliées sur une compotée d’oignon et de tomate, avalées brûlantes dans la rue à midi.
  en: Semolina pancakes folded over stewed onion and tomato, eaten piping hot in the street at midday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
keeps: 1
freezes: true
goes_with: [ma-lben]
art: {vessel: board, plating: pile, toppings: [pancake gold, tomato, chilli green]}
ingredients:
  - 320 g fine_semolina
  - 220 ml water | tiède | warm
  - 4 onion | émincés | sliced
  - 3 tomato | râpées | grated
  - 1 tbsp tomato_paste
  - 2 tsp harissa optional
  - 4 tbsp vegetable_oil
  - 1 tsp salt | pour la pâte | for the dough
  - 0.5 tsp salt | pour la farce | for the filling
steps:
  - fr: Salez la semoule, incorporez l’eau petit à petit et pétrissez 15 min, jusqu’à ce que la pâte s’étire sans rompre. Divisez en boules grosses comme un œuf et laissez reposer 40 min à couvert.
    en: Salt the semolina, work in the water gradually and knead for 15 min, until the dough stretches without tearing. Divide into egg-sized balls and rest, covered, for 40 min.
  - fr: Pendant ce temps, faites tomber les oignons 15 min dans un quart de l’huile. Ajoutez tomates, concentré, harissa et sel, desséchez 10 min et laissez refroidir.
    en: Meanwhile, wilt the onions in a quarter of the oil for 15 min. Add the tomatoes, tomato purée, harissa and salt, cook dry for 10 min and leave to cool.
  - fr: Sur un plan huilé, étalez chaque boule du plat de la main en un voile. Garnissez le centre et rabattez les côtés en carré.
    en: On an oiled surface, spread each ball paper thin with the flat of your hand. Fill the centre and fold in the sides to make a square.
  - fr: Cuisez 3 min par face sur une plaque à feu moyen, avec le reste d’huile, jusqu’à ce que des taches brunes apparaissent.
    en: Cook on a griddle over medium heat with the remaining oil for 3 min a side, until brown patches appear.
