title: {fr: Melktert, en: Milk tart}
aliases: [tarte au lait]
summary:
  fr: Tarte au lait tremblante, voilée de cannelle, de tous les thés de l’après-midi.
  en: A wobbly milk tart veiled in cinnamon, at every afternoon tea.
type: dessert
servings: 8
minutes: 190
frequency: sometimes
keeps: 2
art: {vessel: clay, plating: pool, base: cake cream, finish: spice}
ingredients:
  - 200 g wheat_flour
  - 120 g butter
  - 140 g sugar
  - 3 egg
  - 750 ml milk
  - 55 g cornflour
  - 1 tsp vanilla_extract
  - 2 tsp cinnamon
steps:
  - fr: Amalgamez la farine, les cinq sixièmes du beurre, le tiers du sucre et le tiers des œufs. Pressez cette pâte dans un moule, piquez-la et mettez-la 20 min au froid.
    en: Bring together the flour, five-sixths of the butter, a third of the sugar and a third of the eggs. Press this dough into a tin, prick it and chill for 20 min.
  - fr: Cuisez-la à blanc 20 min au four préchauffé à 180 °C.
    en: Bake it blind in a preheated oven at 180 °C for 20 min.
  - fr: Fouettez le reste des œufs et du sucre avec la fécule, versez dessus le lait bouillant et faites épaissir 5 min à feu doux. Ajoutez la vanille et le reste du beurre.
    en: Whisk the remaining eggs and sugar with the cornflour, pour on the boiling milk and thicken over low heat for 5 min. Add the vanilla and the rest of the butter.
  - fr: Coulez dans le fond de tarte, tamisez la cannelle dessus et laissez prendre 2 h au frais.
    en: Pour into the case, sift the cinnamon over and leave to set in the fridge for 2 h.
