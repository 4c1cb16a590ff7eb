title: {fr: Bassima, en: Baseema}
aliases: [بسيمة]
summary:
  fr: Gâteau moelleux au yaourt et à la noix de coco, imbibé de sirop citronné, pour les visites.
  en: A soft yoghurt and coconut cake soaked in lime syrup, for when visitors call.
type: dessert
servings: 12
minutes: 80
frequency: sometimes
keeps: 4
freezes: true
art: {vessel: plate, plating: pile, toppings: [square gold, coconut], finish: syrup}
ingredients:
  - 4 egg
  - 330 g sugar
  - 350 g yoghurt
  - 130 ml vegetable_oil
  - 260 g wheat_flour
  - 2 tsp baking_powder
  - 90 g desiccated_coconut
  - 180 ml water
  - 1 lime
steps:
  - fr: Fouettez les œufs avec un tiers du sucre, puis avec le yaourt et l’huile.
    en: Whisk the eggs with a third of the sugar, then with the yoghurt and oil.
  - fr: Ajoutez la farine, la levure chimique et la noix de coco, et cuisez 32 min au four préchauffé à 190 °C dans un grand moule chemisé.
    en: Add the flour, baking powder and coconut, and bake in a large lined tin in a preheated oven at 190 °C for 32 min.
  - fr: Pendant ce temps, faites réduire 7 min le reste du sucre avec l’eau et le jus du citron vert.
    en: Meanwhile, boil down the remaining sugar with the water and lime juice for 7 min.
  - fr: Versez sur le gâteau doré et laissez pénétrer 30 min avant de tailler des carrés.
    en: Pour over the golden cake and let it sink in for 30 min before cutting squares.
