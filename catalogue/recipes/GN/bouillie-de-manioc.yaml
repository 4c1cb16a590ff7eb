title: {fr: Bouillie de manioc, en: Cassava flour porridge}
summary:
  fr: Une bouillie translucide à la citronnelle, le petit-déjeuner des mois où le riz se fait rare.
  en: A translucent lemongrass porridge, breakfast in the months when rice runs short.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
art: {vessel: bowl, plating: pool, sauce: smooth cream, toppings: []}
ingredients:
  - 160 g cassava_flour
  - 1.3 l water
  - 2 lemongrass | écrasée | bruised
  - 50 g sugar
  - 150 ml evaporated_milk
steps:
  - fr: Infusez la citronnelle 6 min dans les deux tiers de l’eau, bouillante, et ôtez-la.
    en: Infuse the lemongrass in two thirds of the water, at the boil, for 6 min and remove it.
  - fr: Mélangez la farine de manioc à l’eau froide restante, versez en fouettant et laissez cuire 20 min à petit feu, jusqu’à ce que la bouillie soit vitreuse.
    en: Mix the cassava flour with the remaining cold water, whisk it in and cook on a low flame for 20 min, until glassy.
  - fr: Adoucissez avec le sucre et le lait concentré.
    en: Mellow it with the sugar and evaporated milk.
