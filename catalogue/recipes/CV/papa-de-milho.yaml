title: {fr: Papa de milho, en: Papa de milho}
aliases: [papa ku leti]
summary:
  fr: Bouillie épaisse de maïs à la cannelle, mangée chaude dans du lait froid au lever.
  en: A thick cinnamon maize porridge, eaten hot in cold milk first thing.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: bowl, plating: pool, base: porridge yellow, toppings: [cinnamon]}
ingredients:
  - 180 g maize_flour
  - 850 ml water
  - 1 cinnamon_stick
  - 35 g brown_sugar
  - 500 ml milk
  - 1 pinch salt
steps:
  - fr: Mettez la farine de maïs, l’eau froide, le sel et la cannelle sur feu moyen et fouettez jusqu’à ébullition.
    en: Put the maize flour, cold water, salt and cinnamon over medium heat and whisk until it boils.
  - fr: Laissez épaissir 16 min à feu doux en remuant, puis retirez le bâton de cannelle.
    en: Let it thicken on low heat for 16 min, stirring, then remove the cinnamon stick.
  - fr: Versez en assiettes creuses, poudrez de sucre roux et entourez de lait.
    en: Pour into soup plates, sprinkle with the brown sugar and surround with the milk.
