title: {fr: Mouskoutchou, en: Mouskoutchou}
aliases: [mouscoutchou, meskoutcha algérienne, موسكوتشو]
summary:
  fr: Gâteau en couronne très aéré, monté aux blancs en neige, que l’on trempe dans le café au lait.
  en: A very airy ring cake raised with whisked whites, for dunking in milky coffee.
type: snack
meals: [breakfast]
servings: 8
minutes: 65
frequency: everyday
keeps: 4
freezes: true
art: {vessel: plate, plating: pool, base: cake gold, toppings: [lime yellow], finish: sugar}
ingredients:
  - 5 egg
  - 160 g sugar
  - 220 g wheat_flour
  - 80 ml vegetable_oil
  - 100 ml milk
  - 1 sachet baking_powder
  - 1 lemon | zeste | zest
steps:
  - fr: Séparez les œufs. Blanchissez les jaunes avec le sucre et le zeste de citron, puis ajoutez le lait et presque toute l’huile.
    en: Separate the eggs. Whisk the yolks with the sugar and lemon zest until pale, then add the milk and nearly all the oil.
  - fr: Tamisez dessus la farine et la levure chimique, et incorporez en soulevant les blancs montés bien ferme.
    en: Sift in the flour and baking powder, and fold in the stiffly beaten whites.
  - fr: Versez dans un moule à cheminée huilé et cuisez 35 min au four préchauffé à 170 °C sans ouvrir la porte.
    en: Pour into an oiled ring tin and bake in a preheated oven at 170 °C for 35 min without opening the door.
  - fr: Quand une lame ressort sèche, attendez 10 min et démoulez sur une grille.
    en: When a blade comes out dry, wait 10 min and turn onto a rack.
