title: {fr: Gnomi au lait caillé, en: Gnomi with soured milk}
aliases: [gnonmi, womi, galettes de mil]
summary:
  fr: Petites galettes levées de mil et de banane, trempées dans du lait caillé au petit-déjeuner.
  en: Small risen cakes of millet and banana, dipped in soured milk at breakfast.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 130
frequency: sometimes
occasions: [iftar]
keeps: 1
art: {vessel: enamel, plating: pile, sauce: creamy white, toppings: [round_pancake brown], finish: sugar}
ingredients:
  - 220 g millet_flour
  - 60 g rice_flour
  - 1 banana | très mûre | very ripe
  - 1 tsp dried_yeast
  - 60 g sugar
  - 400 ml water
  - 4 tbsp vegetable_oil
  - 400 ml soured_milk
steps:
  - fr: Délayez la farine de riz dans la moitié de l’eau et remuez 4 min à feu moyen pour faire une bouillie épaisse. Refroidissez-la avec le reste de l’eau.
    en: Mix the rice flour into half the water and stir over medium heat for 4 min to make a thick paste. Cool it with the remaining water.
  - fr: Battez-y la farine de mil, la banane écrasée, la levure et la moitié du sucre. Couvrez et laissez lever 1 h 30.
    en: Beat in the millet flour, mashed banana, yeast and half the sugar. Cover and leave to rise for 1 h 30.
  - fr: Versez un peu d’huile dans chaque creux d’une poêle à alvéoles, remplissez de pâte et cuisez 3 min par face à feu moyen. À défaut, versez des cuillerées dans une poêle ordinaire.
    en: Put a little oil in each hollow of a dimpled pan, fill with batter and cook for 3 min a side over medium heat. Failing that, drop spoonfuls into an ordinary frying pan.
  - fr: Fouettez le lait caillé avec le sucre restant et trempez-y les gnomis chauds.
    en: Whisk the soured milk with the rest of the sugar and dip in the hot cakes.
