title: {fr: Ojja aux merguez, en: Merguez ojja}
aliases: [ojja bel merguez, عجة بالمرقاز]
summary:
  fr: Merguez et œufs dans une sauce tomate à l’ail et au carvi, le repas express des gargotes.
  en: Merguez and eggs in a garlic and caraway tomato sauce, the fast meal of neighbourhood diners.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 0
starch: {side: dz-baguette, dish: {fr: Ojja aux merguez, en: Merguez ojja}, alternatives: [ma-pain-rond]}
art: {vessel: skillet, plating: pool, sauce: chunky red orange, toppings: [sausage, poached_egg, pepper green]}
ingredients:
  - 6 merguez | en tronçons | in short lengths
  - 4 egg
  - 4 tomato | concassées | chopped
  - 1 green_pepper | en dés | diced
  - 4 clove garlic | pilé | pounded
  - 1 tbsp tomato_paste
  - 2 tsp harissa optional
  - 1 tsp caraway | moulu | ground
  - 2 tbsp olive_oil
  - 150 ml water
  - 1.5 baguette for_starch
  - salt
steps:
  - fr: Raidissez les merguez 3 min dans l’huile. Ajoutez le concentré, la harissa, l’ail et le carvi et remuez 1 min.
    en: Brown the merguez in the oil for 3 min. Add the tomato purée, harissa, garlic and caraway and stir for 1 min.
  - fr: Versez tomates, poivron et eau, salez et laissez bouillonner 14 min, jusqu’à ce que l’huile remonte.
    en: Add the tomatoes, green pepper and water, season and bubble for 14 min, until the oil rises.
  - fr: Cassez les œufs dans la sauce, étirez les blancs à la fourchette et cuisez 4 min.
    en: Break the eggs into the sauce, drag the whites about with a fork and cook for 4 min.
  - fr: Rompez la baguette et trempez-la directement dans la poêle.
    en: Break the baguette and dip it straight into the pan.
    for_starch: true
