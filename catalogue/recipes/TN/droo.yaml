title: {fr: Droo, en: Droo}
aliases: [drô, sohlob, crème de sorgho, درع, صحلب]
summary:
  fr: Crème chaude de sorgho au gingembre, le petit-déjeuner des écoliers en hiver.
  en: A hot sorghum cream with ginger, the schoolchild’s winter breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 18
frequency: everyday
occasions: [suhoor]
keeps: 1
art: {vessel: bowl, plating: pool, base: porridge grey, toppings: [], finish: sesame}
ingredients:
  - 140 g sorghum_flour
  - 700 ml milk
  - 450 ml water
  - 60 g sugar
  - 1 tsp ground_ginger
  - 2 tsp rose_water
  - 1 tbsp sesame_seeds optional | grillées | toasted
steps:
  - fr: Délayez la farine de sorgho dans l’eau froide, puis ajoutez le lait.
    en: Whisk the sorghum flour into the cold water, then add the milk.
  - fr: Chauffez en tournant sans arrêt et laissez bouillotter 10 min, jusqu’à ce que la bouillie nappe la cuillère.
    en: Heat, stirring constantly, and let it bubble gently for 10 min, until the porridge coats the spoon.
  - fr: Ajoutez le sucre et l’eau de rose, versez en bols et saupoudrez de gingembre et de sésame.
    en: Add the sugar and rose water, pour into bowls and sprinkle with the ginger and sesame.
