title: {fr: Dèguè, en: Degue}
aliases: [dɛgɛ, dégué]
summary:
  fr: Grumeaux de mil cuits à la vapeur, relevés de gingembre et noyés de lait caillé, offerts aux baptêmes.
  en: Steamed millet crumbs spiced with ginger and drowned in soured milk, offered at naming days.
type: dessert
meals: [breakfast]
servings: 4
minutes: 60
frequency: everyday
occasions: [iftar, ceremony]
keeps: 2
art: {vessel: calabash, plating: pool, base: porridge cream, toppings: [], finish: syrup}
ingredients:
  - 180 g millet_flour
  - 0.5 tsp ground_ginger
  - 90 ml water
  - 600 ml soured_milk
  - 1 tbsp baobab_fruit_powder
  - 3 tbsp honey
steps:
  - fr: Mêlez la farine de mil et le gingembre, puis ajoutez l’eau peu à peu en frottant pour former de petits grumeaux.
    en: Mix the millet flour and ginger, then add the water bit by bit, rubbing to form small crumbs.
  - fr: Cuisez-les 20 min à la vapeur sur un linge, jusqu’à ce qu’ils foncent. Séparez-les et laissez-les refroidir 25 min.
    en: Steam them on a cloth for 20 min, until they darken. Separate them and cool for 25 min.
  - fr: Battez le lait caillé avec la poudre de fruit de baobab et le miel et plongez-y le mil.
    en: Beat the soured milk with the baobab fruit powder and honey and stir in the millet.
