title: {fr: Pastilla au poulet, en: Chicken pastilla}
aliases: [bastila, bstilla, bestila, بسطيلة, بسطيلة الدجاج]
summary:
  fr: Tourte croustillante de Fès au poulet, aux œufs et aux amandes sucrées, qui ouvre les grands repas.
  en: The crisp Fez pie of chicken, eggs and sweet almonds that opens a banquet.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 180
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 2
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: plate, plating: pool, base: pie gold, toppings: [almond], finish: sugar}
ingredients:
  - 1.2 kg chicken | en morceaux | in pieces
  - 14 brick_pastry
  - 5 onion | hachés | chopped
  - 1 bunch parsley | haché | chopped
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 0.5 tsp black_pepper
  - 2 tsp ras_el_hanout
  - 1 tsp ground_ginger
  - 2 pinch saffron
  - 6 egg | battus | beaten
  - 180 g almonds | mondées | blanched
  - 60 g icing_sugar
  - 2 tsp cinnamon
  - 1 tbsp orange_blossom_water
  - 80 g butter | fondu | melted
  - 200 ml water
  - salt
steps:
  - fr: Réunissez en cocotte le poulet, les oignons, le persil, la coriandre, le poivre, le ras el-hanout, le gingembre, le safran, l’eau, un quart du beurre et du sel. Cuisez 50 min à couvert et à feu assez doux, jusqu’à ce que le jus soit clair.
    en: Put the chicken, onions, parsley, coriander, pepper, ras el hanout, ginger, saffron, water, a quarter of the butter and salt in a pot. Cook, covered, over fairly low heat for 50 min, until the juices run clear.
  - fr: Sortez le poulet, ôtez la peau et les os et effilochez la chair. Faites réduire la sauce 20 min, presque à sec, puis brouillez-y les œufs 5 min. Laissez tiédir dans une passoire.
    en: Lift out the chicken, discard the skin and bones and shred the meat. Reduce the sauce for 20 min until nearly dry, then scramble the eggs in it for 5 min. Leave to cool in a sieve.
  - fr: Grillez les amandes 10 min au four préchauffé à 190 °C. Concassez-les avec la moitié du sucre glace et de la cannelle, et la fleur d’oranger.
    en: Toast the almonds in a preheated oven at 190 °C for 10 min. Crush them with half the icing sugar and cinnamon, and the orange blossom water.
  - fr: Beurrez les feuilles de brick et disposez-en les deux tiers en rosace dans un moule rond, en les laissant déborder. Étalez les œufs, le poulet, puis les amandes.
    en: Butter the brick pastry sheets and overlap two thirds of them in a round tin, letting them overhang. Spread in the eggs, the chicken, then the almonds.
  - fr: Rabattez, couvrez des dernières feuilles en les bordant dessous et enfournez 30 min, jusqu’à obtenir un doré soutenu.
    en: Fold in the edges, cover with the last sheets, tucking them under, and bake for 30 min until deep gold.
  - fr: Démoulez, poudrez du reste de sucre glace et tracez un quadrillage de cannelle.
    en: Turn out, dust with the remaining icing sugar and draw a lattice of cinnamon.
