title: {fr: Pudding du Cap au brandy, en: Cape brandy pudding}
aliases: [tipsy tart]
summary:
  fr: Gâteau sombre aux dattes et aux noix, imbibé d’un sirop au brandy, servi à Noël.
  en: A dark date and nut pudding steeped in brandy syrup, served at Christmas.
type: dessert
servings: 8
minutes: 70
festive: true
frequency: sometimes
occasions: [christmas]
keeps: 4
freezes: true
art: {vessel: plate, plating: pool, base: cake dark_brown, toppings: [date], finish: syrup}
ingredients:
  - 220 g dates | dénoyautées et hachées | stoned and chopped
  - 1 tsp bicarbonate
  - 400 ml water | bouillante | boiling
  - 90 g butter
  - 240 g brown_sugar
  - 2 egg
  - 200 g wheat_flour
  - 1 tsp baking_powder
  - 70 g walnuts
  - 100 ml brandy
steps:
  - fr: Couvrez les dattes et le bicarbonate de la moitié de l’eau et laissez-les se défaire 10 min.
    en: Cover the dates and bicarbonate with half the water and let them collapse for 10 min.
  - fr: Crémez le beurre avec la moitié du sucre roux, puis ajoutez les œufs, la farine, la levure chimique, les noix concassées et les dattes avec leur jus.
    en: Beat the butter with half the brown sugar, then add the eggs, flour, baking powder, broken walnuts and the dates with their liquid.
  - fr: Cuisez 38 min au four préchauffé à 180 °C dans un plat, jusqu’à ce que le centre soit élastique.
    en: Bake in a dish in a preheated oven at 180 °C for 38 min, until the centre is springy.
  - fr: Faites bouillir 5 min le reste de l’eau et du sucre, ajoutez le brandy loin de la flamme et arrosez le gâteau chaud.
    en: Boil the remaining water and sugar for 5 min, add the brandy away from the flame and drench the hot pudding.
