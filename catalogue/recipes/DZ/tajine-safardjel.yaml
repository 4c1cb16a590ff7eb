title: {fr: Tajine sferdjel, en: Tajine sferdjel}
aliases: [marqat sfardjel, tajine de coings, طاجين السفرجل]
summary:
  fr: Coings confits au sucre et à la cannelle avec un peu d’agneau, le plat doux des fêtes d’automne à Constantine.
  en: Quinces candied with sugar and cinnamon beside a little lamb, the sweet course of autumn feasts in Constantine.
type: main
servings: 4
minutes: 115
festive: true
frequency: regional
occasions: [iftar, ceremony]
keeps: 3
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Tajine sferdjel, en: Tajine sferdjel}, alternatives: [dz-kesra-nature, dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: clear caramel, toppings: [fruit_cubes gold, meat, cinnamon], finish: syrup}
ingredients:
  - 600 g lamb_shoulder | en morceaux | in pieces
  - 3 quince
  - 100 g sugar
  - 20 g butter
  - 1 cinnamon_stick
  - 1 pinch saffron
  - 2 tbsp rose_water
  - 800 ml water
  - 1 pinch salt
  - 200 g round_bread for_starch
steps:
  - fr: Tournez l’agneau 6 min dans le beurre avec la cannelle, le safran et le sel. Ajoutez l’eau et cuisez 55 min à couvert.
    en: Turn the lamb in the butter for 6 min with the cinnamon, saffron and salt. Add the water and cook, covered, for 55 min.
  - fr: Pelez les coings, coupez-les en gros quartiers sans le cœur et pochez-les 20 min dans ce bouillon.
    en: Peel the quinces, cut into thick cored wedges and poach in this broth for 20 min.
  - fr: Versez le sucre et laissez réduire 25 min sans couvercle, en arrosant les fruits jusqu’à ce qu’ils soient ambrés.
    en: Pour in the sugar and reduce without a lid for 25 min, basting the fruit until amber.
  - fr: Aspergez d’eau de rose. Servez tiède.
    en: Sprinkle with the rose water. Serve warm.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
