title: {fr: Madidé de mil, en: Millet madidé}
summary:
  fr: Une bouillie lisse de farine de mil au lait, que l’on boit à la calebasse au réveil et pendant le ramadan.
  en: A smooth porridge of millet flour and milk, drunk from a calabash on waking and during Ramadan.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
goes_with: [td-fangassou]
art: {vessel: calabash, plating: pool, base: porridge beige}
ingredients:
  - 160 g millet_flour
  - 900 ml water
  - 400 ml milk
  - 60 g sugar
  - 0.5 tsp ground_ginger
steps:
  - fr: Lissez la farine de mil et le gingembre moulu avec un tiers de l’eau, pendant que le reste chauffe.
    en: Smooth the millet flour and ground ginger with a third of the water while the rest heats.
  - fr: Versez dans l’eau bouillante et fouettez 10 min à feu doux, jusqu’à ce que le goût de farine disparaisse.
    en: Pour into the boiling water and whisk for 10 min on low, until the floury taste goes.
  - fr: Allongez avec le lait, ajoutez le sucre et retirez dès que la bouillie frémit de nouveau.
    en: Thin with the milk, add the sugar and take off as soon as it simmers again.
