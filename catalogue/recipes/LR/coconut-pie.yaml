title: {fr: Tarte à la noix de coco, en: Monrovia coconut pie}
summary:
  fr: Flan de coco en croûte, servi à Noël dans les vieilles familles de Monrovia.
  en: Coconut custard in a crust, served at Christmas by Monrovia’s old families.
type: dessert
servings: 8
minutes: 90
festive: true
frequency: rare
occasions: [christmas]
keeps: 3
art: {vessel: plate, plating: pool, base: pie gold, toppings: [coconut]}
ingredients:
  - 200 g wheat_flour
  - 130 g butter
  - 3 tbsp water
  - 150 g desiccated_coconut
  - 350 ml milk
  - 110 g sugar
  - 3 egg
  - 0.5 tsp nutmeg
steps:
  - fr: Sablez la farine avec les trois quarts du beurre, liez avec l’eau et foncez un moule. Réfrigérez 20 min.
    en: Rub three quarters of the butter into the flour, bind with the water and line a pie tin. Chill for 20 min.
  - fr: Piquez le fond et précuisez-le 12 min au four préchauffé à 190 °C.
    en: Prick the base and bake it empty in a preheated oven at 190 °C for 12 min.
  - fr: Pendant ce temps, chauffez le lait avec la noix de coco, le sucre et le beurre restant. Laissez tiédir et battez-y les œufs et la muscade.
    en: Meanwhile, heat the milk with the coconut, sugar and remaining butter. Cool a little and beat in the eggs and nutmeg.
  - fr: Garnissez la croûte et cuisez 35 min à 175 °C, jusqu’à ce que le centre ne tremble plus.
    en: Fill the crust and bake at 175 °C for 35 min, until the centre stops wobbling.
