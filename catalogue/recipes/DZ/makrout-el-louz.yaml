title: {fr: Makrout el louz, en: Makrout el louz}
aliases: [makroud ellouz, مقروط اللوز]
summary:
  fr: Losanges fondants d’amande au citron, tout blancs de sucre, offerts aux mariages algérois.
  en: Melting almond and lemon diamonds, white with sugar, offered at Algiers weddings.
type: dessert
servings: 10
minutes: 80
frequency: sometimes
occasions: [eid_fitr, ceremony]
keeps: 7
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: clay, plating: pile, toppings: [diamond white], finish: sugar}
ingredients:
  - 380 g ground_almonds
  - 240 g sugar
  - 2 egg
  - 2 lemon | zeste | zest
  - 2 tbsp cornflour
  - 2 tbsp orange_blossom_water
  - 150 ml water
  - 200 g icing_sugar
steps:
  - fr: Liez la poudre d’amande, la moitié du sucre et le zeste des citrons avec les œufs, ajoutés peu à peu, en une pâte ferme.
    en: Bind the ground almonds, half the sugar and the lemon zest with the eggs, added gradually, into a firm paste.
  - fr: Roulez des boudins de 3 cm sur la fécule, aplatissez-les légèrement et débitez-les en losanges.
    en: Roll 3 cm logs on the cornflour, flatten slightly and slice into diamonds.
  - fr: "Cuisez 15 min au four préchauffé à 160 °C : ils doivent rester pâles. Laissez-les refroidir 20 min."
    en: "Bake in a preheated oven at 160 °C for 15 min: they must stay pale. Cool them for 20 min."
  - fr: Faites bouillir 8 min le reste du sucre avec l’eau, puis ajoutez l’eau de fleur d’oranger.
    en: Boil the remaining sugar with the water for 8 min, then add the orange blossom water.
  - fr: Trempez-y les gâteaux, égouttez-les et roulez-les deux fois dans le sucre glace.
    en: Dip the cakes in it, drain and roll twice in the icing sugar.
