title: {fr: Citronnelle et pain beurré, en: Lemongrass tea with buttered bread}
summary:
  fr: Une tisane cueillie dans la cour et le pain de la vendeuse du matin, le petit-déjeuner des jours de travail.
  en: A tea picked in the yard and bread from the morning seller, the working-day breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
art: {vessel: cup, plating: pool, sauce: clear yellow}
ingredients:
  - 3 lemongrass
  - 1 l water
  - 3 tbsp sugar
  - 300 g baguette
  - 40 g butter
steps:
  - fr: Froissez la citronnelle lavée et laissez-la frémir 8 min dans l’eau, casserole couverte.
    en: Crumple the washed lemongrass and let it simmer in the water for 8 min in a covered pan.
  - fr: Pendant ce temps, coupez la baguette en parts et garnissez-les de beurre.
    en: Meanwhile, cut the baguette into portions and fill them with the butter.
  - fr: Filtrez dans les tasses, ajoutez le sucre et buvez bien chaud avec le pain.
    en: Strain into cups, add the sugar and drink hot with the bread.
