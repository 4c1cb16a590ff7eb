title: {fr: Souskluitjies, en: Souskluitjies}
aliases: [cinnamon dumplings]
summary:
  fr: Quenelles légères dans un sirop de cannelle au beurre, le dessert des jours de pluie.
  en: Light dumplings in buttery cinnamon syrup, the pudding for rainy days.
type: dessert
servings: 6
minutes: 30
frequency: sometimes
keeps: 1
art: {vessel: bowl, plating: pool, sauce: clear caramel, toppings: [fritter cream, cinnamon], finish: spice}
ingredients:
  - 150 g wheat_flour
  - 2 tsp baking_powder
  - 60 g butter
  - 1 egg
  - 90 ml milk
  - 100 g sugar
  - 2 tsp cinnamon
  - 600 ml water
steps:
  - fr: Émiettez la moitié du beurre dans la farine et la levure chimique, puis liez avec l’œuf et le lait.
    en: Crumble half the butter into the flour and baking powder, then bind with the egg and milk.
  - fr: Faites frémir l’eau dans une casserole large, déposez-y la pâte par petites cuillerées, couvrez et laissez cuire 10 min sans soulever le couvercle.
    en: Bring the water to a simmer in a wide pan, drop in small spoonfuls of batter and cook, covered, for 10 min without peeping.
  - fr: Sortez les quenelles. Ajoutez à l’eau le sucre, la cannelle et le reste du beurre, faites bouillir 4 min et versez dessus.
    en: Lift out the dumplings. Add the sugar, cinnamon and remaining butter to the water, boil for 4 min and pour over them.
