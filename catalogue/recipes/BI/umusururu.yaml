title: {fr: Umusururu, en: Umusururu}
aliases: [bouillie de sorgho]
summary:
  fr: Bouillie brune et fluide de sorgho et d’éleusine, que l’on boit chaude le matin.
  en: A thin brown porridge of sorghum and finger millet, drunk hot in the morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
goes_with: [bi-ibitumbura]
art: {vessel: cup, plating: pool, base: porridge caramel}
ingredients:
  - 100 g sorghum_flour
  - 60 g finger_millet_flour
  - 4 tbsp sugar
  - 1.3 l water
steps:
  - fr: Délayez au fouet la farine de sorgho et la farine d’éleusine dans l’eau froide.
    en: Whisk the sorghum flour and finger millet flour into the cold water.
  - fr: Portez à ébullition sans cesser de remuer, puis laissez frémir 15 min, jusqu’à ce que la bouillie fonce et nappe la cuillère.
    en: Bring to the boil, stirring throughout, then simmer for 15 min, until the porridge darkens and coats the spoon.
  - fr: Ajoutez le sucre et servez bien chaud dans des tasses.
    en: Add the sugar and serve hot in mugs.
