title: {fr: Omelette aux crevettes, en: Prawn omelette}
aliases: [أومليط بالقمرون]
summary:
  fr: Omelette moelleuse aux petites crevettes, à l’ail et au cumin, commandée le soir dans les snacks du Nord.
  en: A soft omelette with small prawns, garlic and cumin, an evening order in northern snack bars.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 20
frequency: regional
keeps: 0
goes_with: [ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Omelette aux crevettes, en: Prawn omelette}, alternatives: [dz-baguette]}
art: {vessel: skillet, plating: pool, base: omelette yellow, toppings: [prawn, olive], finish: herbs}
ingredients:
  - 8 egg
  - 300 g prawns | petites, achetées décortiquées | small, bought peeled
  - 2 clove garlic
  - 0.5 bunch parsley
  - 1 tsp cumin
  - 2 tbsp olive_oil
  - 50 g green_olives optional
  - 320 g round_bread for_starch
  - 0.5 tsp salt
steps:
  - fr: Ciselez le persil et battez-le avec les œufs, la moitié du cumin et le sel. Hachez l’ail.
    en: Snip the parsley and beat it with the eggs, half the cumin and some salt. Chop the garlic.
  - fr: Faites rosir les crevettes 3 min avec l’ail dans l’huile d’olive, à feu vif, jusqu’à ce que leur eau soit évaporée.
    en: Fry the prawns with the garlic in the olive oil for 3 min over high heat, until they are pink and their liquid has gone.
  - fr: Baissez le feu, versez les œufs et ramenez les bords vers le centre. Laissez cuire à couvert 5 min, jusqu’à ce que le dessus soit pris.
    en: Lower the heat, pour in the eggs and draw the edges to the centre. Cook, covered, for 5 min, until the top has set.
  - fr: Semez le reste de cumin et les olives.
    en: Scatter on the remaining cumin and the olives.
  - fr: Apportez la poêle à table avec le pain.
    en: Bring the pan to the table with the bread.
    for_starch: true
