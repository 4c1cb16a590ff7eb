title: {fr: Oubou, en: Oubou rice porridge}
aliases: [ubu, bouillie de riz comorienne]
summary:
  fr: Bouillie de riz légère, prise le matin et en tout premier à la rupture du jeûne.
  en: A light rice gruel, taken in the morning and first of all when breaking the fast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 45
frequency: everyday
occasions: [iftar]
keeps: 1
art: {vessel: calabash, plating: pool, base: porridge white, toppings: [cinnamon]}
ingredients:
  - 200 g broken_rice
  - 1.5 l water
  - 1 cinnamon_stick
  - 120 ml coconut_milk
  - 50 g sugar
  - 1 pinch salt
steps:
  - fr: Faites bouillir le riz 35 min dans l’eau avec la cannelle et le sel, jusqu’à ce que les grains se délitent.
    en: Boil the rice in the water with the cinnamon and salt for 35 min, until the grains disintegrate.
  - fr: Retirez le bâton, fouettez pour lier et ajoutez le lait de coco. Chauffez 3 min.
    en: Remove the stick, whisk to bind and add the coconut milk. Heat for 3 min.
  - fr: Servez assez fluide pour être bu, chacun ajoutant son sucre.
    en: Serve thin enough to drink, with everyone adding their own sugar.
