title: {fr: Ghriba à la noix de coco, en: Coconut ghriba}
aliases: [ghriba smida, ghoriba del kouk, غريبة الكوك]
summary:
  fr: Biscuits moelleux de semoule et de coco, blancs de sucre, préparés par plaques entières pour l’Aïd.
  en: Chewy semolina and coconut biscuits, white with sugar, baked by the trayful for Eid.
type: dessert
servings: 10
minutes: 55
frequency: sometimes
occasions: [eid_fitr]
keeps: 7
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: basket, plating: pile, toppings: [biscuit cream], finish: sugar}
ingredients:
  - 200 g desiccated_coconut
  - 130 g fine_semolina
  - 3 egg
  - 170 g icing_sugar
  - 4 tbsp vegetable_oil
  - 2 tsp baking_powder
  - 1 lemon | le zeste | zest only
steps:
  - fr: Faites mousser les œufs avec les trois quarts du sucre glace, puis ajoutez l’huile et le zeste de citron.
    en: Whisk the eggs with three quarters of the icing sugar until foamy, then add the oil and lemon zest.
  - fr: Incorporez la noix de coco, la semoule et la levure chimique. Laissez épaissir 20 min au frais.
    en: Stir in the coconut, semolina and baking powder. Let it thicken in the fridge for 20 min.
  - fr: Roulez de petites boules, les mains humides, et pressez leur dessus dans le sucre restant.
    en: Roll small balls with damp hands and press their tops into the remaining sugar.
  - fr: Enfournez 14 min à 180 °C (four préchauffé), jusqu’à ce que les fentes soient dorées et le centre encore mou.
    en: Bake in a preheated oven at 180 °C for 14 min, until the cracks are golden and the middle still soft.
