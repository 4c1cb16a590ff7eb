title: {fr: Basboussa, en: Basbousa}
aliases: [basboosa, بسبوسة]
summary:
  fr: Mince gâteau de semoule sans œuf, fondant de sirop, que l’on apporte en visite.
  en: A thin eggless semolina cake, soft with syrup, brought along when visiting.
type: dessert
servings: 10
minutes: 110
frequency: sometimes
occasions: [iftar]
keeps: 4
freezes: true
art: {vessel: enamel, plating: pile, toppings: [diamond gold, almond], finish: syrup}
ingredients:
  - 350 g coarse_semolina
  - 350 g sugar
  - 40 g desiccated_coconut
  - 120 g ghee | fondu | melted
  - 170 g yoghurt
  - 30 g almonds optional
  - 220 ml water
  - 0.5 lime
steps:
  - fr: Faites un sirop avec les trois quarts du sucre, l’eau et le jus du citron vert, en 8 min d’ébullition.
    en: Make a syrup from three quarters of the sugar, the water and lime juice, boiling for 8 min.
  - fr: Mélangez la semoule, la noix de coco, le ghee et le reste du sucre, puis le yaourt, en remuant le moins possible.
    en: Mix the semolina, coconut, ghee and remaining sugar, then the yoghurt, stirring as little as you can.
  - fr: Lissez sur 1 cm dans un moule, enfoncez les amandes et cuisez 28 min au four préchauffé à 190 °C, jusqu’à obtenir une teinte cuivrée.
    en: Smooth 1 cm deep in a tin, press in the almonds and bake in a preheated oven at 190 °C for 28 min, until copper-coloured.
  - fr: Versez le sirop chaud dès la sortie du four, couvrez et ne découpez qu’après 1 h.
    en: Pour on the hot syrup straight from the oven, cover and cut only after 1 h.
