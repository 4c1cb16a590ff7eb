title: {fr: Cinq centimes, en: Cinq centimes biscuits}
aliases: [sablés à l’arachide]
summary:
  fr: Sablés ronds comme des pièces, couverts de pâte et d’éclats d’arachide, vendus sur les marchés.
  en: Coin-round biscuits topped with peanut paste and crushed peanuts, sold in the markets.
type: dessert
servings: 8
minutes: 70
frequency: sometimes
keeps: 7
freezes: true
art: {vessel: plate, plating: pile, toppings: [biscuit tan, peanut]}
ingredients:
  - 100 g butter | mou | soft
  - 90 g sugar
  - 1 egg
  - 220 g wheat_flour
  - 70 g peanut_paste
  - 60 g roasted_peanuts | concassées | crushed
steps:
  - fr: Crémez le beurre et le sucre, ajoutez l’œuf puis la farine. Formez un rouleau et raffermissez-le 30 min au froid.
    en: Beat the butter and sugar, add the egg and then the flour. Shape into a log and firm it in the fridge for 30 min.
  - fr: Tranchez-le en rondelles épaisses comme un crayon et cuisez-les 13 min au four préchauffé à 180 °C, jusqu’à ce que le bord dore.
    en: Slice into pencil-thick rounds and bake in a preheated oven at 180 °C for 13 min, until the edges colour.
  - fr: Une fois les sablés froids, tartinez-les de pâte d’arachide et retournez-les dans les arachides grillées.
    en: Once cold, spread them with peanut paste and press them face down into the roasted peanuts.
