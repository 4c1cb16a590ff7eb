title: {fr: Tarte au coco, en: Dakar coconut tart}
summary:
  fr: Tarte moelleuse à la noix de coco des pâtisseries de Dakar, rapportée à la maison le dimanche.
  en: The soft coconut tart of Dakar’s pastry shops, carried home on Sundays.
type: dessert
servings: 8
minutes: 80
frequency: rare
keeps: 3
art: {vessel: plate, plating: pool, base: pie gold, toppings: [coconut]}
ingredients:
  - 200 g wheat_flour
  - 100 g butter | froid | cold
  - 3 tbsp water
  - 3 egg
  - 250 g condensed_milk
  - 150 ml milk
  - 130 g desiccated_coconut
  - 1 lime
steps:
  - fr: Sablez la farine et le beurre, liez avec l’eau et foncez un moule. Piquez le fond et réfrigérez 20 min.
    en: Rub the butter into the flour, bind with the water and line a tart tin. Prick the base and chill for 20 min.
  - fr: Précuisez la pâte 12 min au four préchauffé à 180 °C.
    en: Part-bake the pastry in a preheated oven at 180 °C for 12 min.
  - fr: Mélangez les œufs, le lait concentré sucré, le lait, la noix de coco râpée et le zeste du citron vert, et versez sur le fond.
    en: Mix the eggs, condensed milk, milk, desiccated coconut and lime zest, and pour into the case.
  - fr: Remettez 28 min au four, jusqu’à ce que le dessus soit roux et ferme. Découpez une fois tiède.
    en: Bake for another 28 min, until russet and firm on top. Cut once lukewarm.
