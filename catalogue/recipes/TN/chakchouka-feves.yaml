title: {fr: Chakchouka aux fèves, en: Broad bean chakchouka}
aliases: [chakchouka bel foul, شكشوكة بالفول]
summary:
  fr: Oignons nouveaux, fèves et petits pois en sauce rouge, un repas simple du printemps.
  en: Spring onions, broad beans and peas in red sauce, a simple springtime meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 1
starch: {side: ma-pain-rond, dish: {fr: Chakchouka aux fèves, en: Broad bean chakchouka}, alternatives: [dz-baguette]}
art: {vessel: skillet, plating: pool, sauce: onion red, toppings: [beans green, poached_egg, peas]}
ingredients:
  - 2 bunch spring_onion | en tronçons | in lengths
  - 350 g fresh_broad_beans | jeunes | young
  - 150 g peas
  - 4 egg
  - 2 tbsp tomato_paste
  - 2 tsp paprika
  - 1 tsp caraway | moulu | ground
  - 3 tbsp olive_oil
  - 400 ml water
  - 280 g round_bread for_starch
  - salt
steps:
  - fr: Faites fondre les oignons nouveaux 4 min dans l’huile, vert compris.
    en: Soften the spring onions in the oil for 4 min, green parts included.
  - fr: Ajoutez le concentré de tomate, le paprika, le carvi, puis les fèves, les petits pois et l’eau. Salez et faites bouillir 16 min.
    en: Add the tomato purée, paprika and caraway, then the broad beans, peas and water. Season and boil for 16 min.
  - fr: Quand les fèves sont tendres, pochez les œufs 4 min parmi elles, à couvert.
    en: When the beans are tender, poach the eggs among them for 4 min, covered.
  - fr: Pendant ce temps, partagez le pain entre les convives.
    en: Meanwhile, divide the bread among the diners.
    for_starch: true
