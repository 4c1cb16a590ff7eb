title: {fr: Mangues bouillies, en: Boiled mangoes}
summary:
  fr: Les premières mangues, encore fermes, cuites jusqu’à devenir fondantes, le goûter des enfants en mars.
  en: The first mangoes, still firm, cooked until they melt, a children’s treat in March.
type: dessert
servings: 4
minutes: 55
frequency: sometimes
keeps: 2
art: {vessel: bowl, plating: pool, sauce: clear gold, toppings: [fruit_cubes gold]}
ingredients:
  - 3 mango | mi-mûres | half ripe
  - 500 ml water
  - 2 tbsp sugar
  - 1 pinch salt
steps:
  - fr: Pelez les mangues et détachez les joues ; gardez les noyaux, qui donnent du corps au jus.
    en: Peel the mangoes and cut off the cheeks; keep the stones, which give body to the juice.
  - fr: Faites frémir le tout 25 min avec l’eau et le sel, jusqu’à ce que la chair soit translucide.
    en: Simmer everything with the water and salt for 25 min, until the flesh is translucent.
  - fr: Ajoutez le sucre, faites réduire 5 min et laissez tiédir 15 min avant de servir.
    en: Add the sugar, reduce for 5 min and cool for 15 min before serving.
