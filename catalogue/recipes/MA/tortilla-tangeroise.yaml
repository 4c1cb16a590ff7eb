title: {fr: Tortilla tangéroise, en: Tangier potato omelette}
aliases: [tortia, maakouda bel bid, طورطية]
summary:
  fr: L’omelette épaisse aux pommes de terre du Nord, verte de persil, servie chaude ou froide au dîner.
  en: The thick potato omelette of the north, green with parsley, eaten hot or cold for supper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
goes_with: [ma-salade-marocaine, ma-the-menthe]
starch: {side: ma-pain-rond, dish: {fr: Tortilla tangéroise, en: Tangier potato omelette}, alternatives: [dz-baguette]}
art: {vessel: plate, plating: pool, base: omelette gold, toppings: [potato], finish: herbs}
ingredients:
  - 550 g potato | en très petits dés | very finely diced
  - 6 egg
  - 1 onion | haché | chopped
  - 0.5 bunch parsley | haché | chopped
  - 0.5 tsp cumin
  - 2 pinch turmeric
  - 4 tbsp olive_oil
  - 250 g round_bread for_starch
  - 0.75 tsp salt
steps:
  - fr: Cuisez les pommes de terre et l’oignon 12 min dans l’huile, à couvert et à feu moyen, dans une poêle antiadhésive, en remuant de temps en temps.
    en: Cook the potatoes and onion in the oil for 12 min, covered, in a non-stick pan over medium heat, stirring now and then.
  - fr: Battez les œufs avec le persil, le cumin, le curcuma et le sel, et versez-les sur les légumes tendres.
    en: Beat the eggs with the parsley, cumin, turmeric and salt, and pour over the tender vegetables.
  - fr: Laissez prendre 6 min à feu doux, retournez à l’aide d’une assiette et dorez l’autre face 3 min.
    en: Let it set for 6 min over low heat, flip with the help of a plate and brown the other side for 3 min.
  - fr: Découpez en triangles.
    en: Cut into triangles.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
