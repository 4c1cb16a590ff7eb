title: {fr: Mbourou fass, en: Mbourou fass}
aliases: [mburu faas, pain au lait caillé]
summary:
  fr: Le pain de la veille trempé dans du lait caillé sucré, petit-déjeuner et goûter des étudiants.
  en: Yesterday’s bread soaked in sweetened soured milk, a student’s breakfast and afternoon snack.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: sometimes
keeps: 0
art: {vessel: calabash, plating: pool, sauce: creamy white, toppings: [bread_slice, banana]}
ingredients:
  - 200 g baguette | rassise | stale
  - 600 ml soured_milk
  - 150 ml milk
  - 40 g sugar
  - 1 sachet vanilla_sugar
  - 1 banana optional
steps:
  - fr: Déchirez la baguette en petites bouchées dans un saladier et humectez-la avec le lait.
    en: Tear the baguette into small bites in a bowl and dampen it with the milk.
  - fr: Battez le lait caillé avec le sucre et le sucre vanillé, versez sur le pain et laissez-le s’imbiber 10 min au frais.
    en: Beat the soured milk with the sugar and vanilla sugar, pour over the bread and let it soak in the fridge for 10 min.
  - fr: Remuez une fois et couvrez de rondelles de banane.
    en: Stir once and cover with banana slices.
