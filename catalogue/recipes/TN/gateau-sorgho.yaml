title: {fr: Gâteau de sorgho, en: Sorghum cake}
aliases: [khobzet droo, cake droo, خبزة درع]
summary:
  fr: Gâteau gris et sablé couvert de sésame, tranché au petit-déjeuner pendant l’hiver.
  en: A grey, sandy cake covered in sesame, sliced for breakfast through the winter.
type: snack
meals: [breakfast]
servings: 8
minutes: 55
frequency: sometimes
keeps: 4
freezes: true
art: {vessel: board, plating: pool, base: cake grey, toppings: [], finish: sesame}
ingredients:
  - 200 g sorghum_flour
  - 80 g wheat_flour
  - 3 egg
  - 140 g sugar
  - 80 ml vegetable_oil
  - 180 ml milk
  - 1 sachet baking_powder
  - 3 tbsp sesame_seeds
steps:
  - fr: Blanchissez les œufs et le sucre au fouet, puis versez l’huile et le lait.
    en: Whisk the eggs and sugar until pale, then pour in the oil and milk.
  - fr: Tamisez dessus la farine de sorgho, la farine de blé et la levure chimique, et mélangez juste assez.
    en: Sift over the sorghum flour, wheat flour and baking powder, and mix just enough.
  - fr: Versez dans un moule tapissé de papier, couvrez de sésame et cuisez 35 min au four préchauffé à 175 °C, jusqu’à ce que le dessus se fende. Laissez refroidir dans le moule, car il est friable.
    en: Pour into a paper-lined tin, cover with the sesame and bake in a preheated oven at 175 °C for 35 min, until the top splits. Cool in the tin, as it is crumbly.
