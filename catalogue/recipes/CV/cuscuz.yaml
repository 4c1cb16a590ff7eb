title: {fr: Cuscuz, en: Cuscuz}
aliases: [kuskus di midju, cuscuz com mel]
summary:
  fr: Gâteau de maïs cuit à la vapeur dans un binde de terre, tranché chaud le matin avec beurre et mélasse.
  en: A maize cake steamed in a clay binde, sliced hot in the morning with butter and molasses.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 55
frequency: everyday
keeps: 2
freezes: true
art: {vessel: plate, plating: pool, base: cake yellow, toppings: [butter], finish: syrup}
ingredients:
  - 340 g maize_flour
  - 40 g cassava_starch
  - 50 g sugar
  - 1 tsp cinnamon
  - 260 ml water
  - 30 g butter
  - 3 tbsp molasses
  - 2 pinch salt
steps:
  - fr: Mouillez la farine de maïs avec l’eau salée en la frottant et laissez-la gonfler 12 min.
    en: Rub the salted water into the maize flour and let it swell for 12 min.
  - fr: Ajoutez la fécule de manioc, le sucre et la cannelle, et émiettez le tout, sans tasser, dans un binde ou un petit panier vapeur garni d’un linge.
    en: Add the cassava starch, sugar and cinnamon, and crumble it all, without pressing, into a binde or a small cloth-lined steamer.
  - fr: Couvrez et cuisez 30 min sur de l’eau bouillante, jusqu’à ce que le dessus soit ferme.
    en: Cover and cook over boiling water for 30 min, until the top is firm.
  - fr: Renversez, tranchez et servez avec le beurre et la mélasse.
    en: Turn out, slice and serve with the butter and molasses.
