title: {fr: Mandasi, en: Mandasi}
summary:
  fr: Beignets tombés de la cuillère, vendus dans des seaux devant les maisons pour le thé du matin.
  en: Spoon-dropped doughnuts, sold from buckets outside houses for morning tea.
type: snack
meals: [breakfast]
servings: 6
minutes: 40
frequency: everyday
keeps: 2
art: {vessel: basket, plating: pile, toppings: [fritter gold]}
ingredients:
  - 320 g wheat_flour
  - 2.5 tsp baking_powder
  - 60 g sugar
  - 0.25 tsp salt
  - 1 egg
  - 240 ml milk
  - 600 ml vegetable_oil for_frying
steps:
  - fr: Mélangez la farine, la levure chimique, le sucre et le sel. Battez l’œuf dans le lait et versez peu à peu, pour une pâte épaisse et collante.
    en: Mix the flour, baking powder, sugar and salt. Beat the egg into the milk and pour it in by degrees, for a thick, sticky batter.
  - fr: Laissez-la 10 min, pendant que l’huile monte à 170 °C.
    en: Leave it for 10 min, while the oil comes up to 170 °C.
  - fr: Poussez-y des cuillerées de pâte, tout près de la surface, et faites frire 5 min par fournée en les retournant. Égouttez dans une passoire.
    en: Push in spoonfuls of batter, close to the surface, and fry for 5 min per batch, turning them. Drain in a colander.
