title: {fr: Napolitaines, en: Napolitaines}
summary:
  fr: Deux sablés collés à la confiture sous un glaçage rose, de tous les anniversaires mauriciens.
  en: Two shortbreads joined with jam under pink icing, at every Mauritian birthday.
type: dessert
servings: 10
minutes: 135
frequency: sometimes
occasions: [ceremony]
keeps: 5
art: {vessel: plate, plating: pile, toppings: [biscuit pink]}
ingredients:
  - 250 g wheat_flour
  - 170 g butter | mou | soft
  - 80 g apricot_jam
  - 250 g icing_sugar
  - 3 strawberry | pour la couleur | for colour
steps:
  - fr: Amalgamez la farine et le beurre du bout des doigts, sans eau, et mettez 20 min au frais.
    en: Bring the flour and butter together with your fingertips, without water, and chill for 20 min.
  - fr: Étalez sur 7 mm, découpez des ronds de 4 cm et cuisez 20 min au four préchauffé à 160 °C, en les gardant blancs. Laissez refroidir 20 min.
    en: Roll to 7 mm, cut 4 cm rounds and bake in a preheated oven at 160 °C for 20 min, keeping them white. Cool for 20 min.
  - fr: Assemblez-les par deux avec la confiture.
    en: Sandwich them with the jam.
  - fr: Délayez le sucre glace avec le jus des fraises écrasées et quelques gouttes d’eau, nappez sur une grille et laissez sécher 1 h.
    en: Mix the icing sugar with the juice of the crushed strawberries and a few drops of water, coat on a rack and dry for 1 h.
