title: {fr: Doce de papaia, en: Doce de papaia}
aliases: [doce de papaia com queijo]
summary:
  fr: Lamelles de papaye verte confites, posées sur du fromage frais à la fin du repas.
  en: Slivers of green papaya in heavy syrup, laid on fresh cheese at the end of a meal.
type: dessert
servings: 8
minutes: 115
frequency: sometimes
keeps: 7
art: {vessel: plate, plating: pile, toppings: [fruit_cubes caramel, cheese], finish: syrup}
ingredients:
  - 1 green_papaya
  - 280 g sugar
  - 250 ml water
  - 1 cinnamon_stick
  - 3 cloves
  - 1 lemon
  - 300 g fresh_cheese | ferme | firm
steps:
  - fr: Pelez et épépinez la papaye verte, taillez-la en copeaux et rincez-les pour ôter le latex.
    en: Peel and seed the green papaya, cut it into shavings and rinse off the latex.
  - fr: Cuisez-les 55 min à feu doux avec le sucre, l’eau, la cannelle, les clous de girofle et le zeste du citron, jusqu’à ce qu’ils soient ambrés et transparents.
    en: Cook on low heat for 55 min with the sugar, water, cinnamon, cloves and lemon zest, until amber and see-through.
  - fr: Laissez refroidir 45 min et servez à la cuillère sur des tranches de fromage frais.
    en: Cool for 45 min and spoon over slices of the fresh cheese.
