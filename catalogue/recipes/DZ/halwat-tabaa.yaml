title: {fr: Halwat tabaâ, en: Halwat tabaa}
aliases: [halwet el tabaa, gâteaux secs à l’emporte-pièce, حلوة الطابع]
summary:
  fr: Sablés au citron en forme d’étoiles et de fleurs, les gâteaux du café du matin chez les grands-mères.
  en: Lemon biscuits cut into stars and flowers, what grandmothers put out with morning coffee.
type: snack
meals: [breakfast]
servings: 10
minutes: 50
frequency: everyday
occasions: [eid_fitr]
keeps: 7
freezes: true
art: {vessel: enamel, plating: pile, toppings: [biscuit gold], finish: sugar}
ingredients:
  - 480 g wheat_flour
  - 3 egg
  - 150 g sugar
  - 120 ml vegetable_oil
  - 1 sachet baking_powder
  - 1 lemon | zeste | zest
  - 2 tbsp milk
steps:
  - fr: Faites mousser les œufs avec presque tout le sucre, puis versez l’huile et le zeste de citron.
    en: Beat the eggs with most of the sugar until frothy, then add the oil and lemon zest.
  - fr: Amalgamez la farine et la levure chimique, juste assez pour que la pâte ne colle plus.
    en: Gather in the flour and baking powder, just until the dough stops sticking.
  - fr: Abaissez à 8 mm, découpez à l’emporte-pièce, mouillez de lait et saupoudrez du sucre réservé.
    en: Roll to 8 mm, stamp out shapes, brush with the milk and sprinkle with the reserved sugar.
  - fr: Cuisez chaque plaque 15 min au four préchauffé à 180 °C, jusqu’à ce que les bords blondissent.
    en: Bake each tray in a preheated oven at 180 °C for 15 min, until the edges turn gold.
