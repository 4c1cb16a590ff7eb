title: {fr: Arroz doce au coco, en: Coconut arroz doce}
aliases: [arroz doce são-tomense]
summary:
  fr: Riz au lait de coco, au zeste et à la cannelle de l’île, mangé le matin comme aux fêtes.
  en: Rice cooked in coconut milk with zest and island cinnamon, eaten in the morning as well as at feasts.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 45
frequency: sometimes
occasions: [ceremony]
keeps: 1
art: {vessel: clay, plating: pool, base: porridge white, toppings: [cinnamon], finish: spice}
ingredients:
  - 250 g short_grain_rice
  - 1 tin coconut_milk
  - 100 g sugar
  - 1 lemon | pour le zeste | for the peel
  - 1 tsp cinnamon
  - 750 ml water
steps:
  - fr: Cuisez le riz 15 min dans l’eau avec un long ruban de zeste de citron.
    en: Cook the rice for 15 min in the water with a long ribbon of lemon peel.
  - fr: Versez le lait de coco et remuez 15 min à feu doux.
    en: Pour in the coconut milk and stir for 15 min over low heat.
  - fr: Quand les grains sont tendres, ajoutez le sucre, cuisez 5 min et retirez le zeste.
    en: When the grains are tender, add the sugar, cook for 5 min and remove the peel.
  - fr: Étalez dans des assiettes et dessinez des croisillons de cannelle.
    en: Spread in plates and draw a lattice with the cinnamon.
