title: {fr: Soor iyo caano, en: Soor iyo caano}
summary:
  fr: Bouillie ferme de sorgho noyée de lait chaud, le repas du matin et du soir dans les campagnes du Sud.
  en: Stiff sorghum porridge drowned in warm milk, the morning and evening meal in the rural south.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 25
frequency: everyday
occasions: [suhoor]
keeps: 0
art: {vessel: calabash, plating: beside, base: ball tan, sauce: creamy white, toppings: [butter]}
ingredients:
  - 280 g sorghum_flour | grossière | coarse
  - 900 ml water
  - 700 ml milk
  - 2 tbsp ghee
  - 2 tbsp sugar
  - salt
steps:
  - fr: Mouillez la farine de sorgho avec un tiers de l’eau et faites bouillir le reste, salé.
    en: Wet the sorghum flour with a third of the water and boil the rest with salt.
  - fr: Réunissez-les et remuez 18 min à feu doux, jusqu’à ce que la cuillère tienne debout.
    en: Combine them and stir over low heat for 18 min, until the spoon stands up.
  - fr: Répartissez dans des bols, creusez le sommet pour le ghee et le sucre, et entourez de lait chaud.
    en: Share between bowls, dent the top for the ghee and sugar, and surround with the warmed milk.
