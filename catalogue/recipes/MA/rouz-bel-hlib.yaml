title: {fr: Rouz bel hlib, en: Moroccan rice in milk}
aliases: [riz au lait marocain, roz bil hleeb, روز بالحليب]
summary:
  fr: Riz au lait à peine sucré, servi chaud dans un grand plat avec du beurre, souvent en guise de souper.
  en: Barely sweet milk rice, served hot in one big dish with butter, often as supper.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 40
frequency: everyday
occasions: [suhoor]
keeps: 1
art: {vessel: clay, plating: pool, base: porridge white, toppings: [butter, cinnamon], finish: spice}
ingredients:
  - 240 g short_grain_rice
  - 550 ml water
  - 900 ml milk
  - 2 tbsp sugar
  - 30 g butter
  - 1 tbsp orange_blossom_water
  - 0.5 tsp cinnamon
  - 0.5 tsp salt
steps:
  - fr: Faites crever le riz 12 min dans l’eau avec le sel, jusqu’à ce que la casserole soit presque sèche.
    en: Boil the rice in the water with the salt for 12 min, until the pan is almost dry.
  - fr: Ajoutez le lait louche après louche pendant 20 min, à feu doux, en remuant.
    en: Add the milk a ladle at a time over 20 min on a low heat, stirring.
  - fr: Ajoutez le sucre et la fleur d’oranger, étalez dans un plat, posez le beurre au milieu et dessinez une étoile de cannelle.
    en: Add the sugar and orange blossom water, spread in a dish, put the butter in the middle and draw a star of cinnamon.
