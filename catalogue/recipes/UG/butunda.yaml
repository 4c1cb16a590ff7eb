title: {fr: Jus de butunda, en: Butunda juice}
aliases: [obutunda, passion juice]
summary:
  fr: Jus de fruits de la passion maison, sorti du réfrigérateur dès qu’un invité s’assoit.
  en: Home-made passion fruit juice, fetched from the fridge as soon as a guest sits down.
type: drink
servings: 4
minutes: 10
frequency: everyday
keeps: 2
freezes: true
art: {vessel: glass, plating: pool, sauce: smooth gold, toppings: [orange]}
ingredients:
  - 12 passion_fruit
  - 800 ml water | bien froide | very cold
  - 1 orange
  - 4 tbsp sugar
steps:
  - fr: Évidez les fruits de la passion dans un mixeur avec l’eau.
    en: Scoop the passion fruit into a blender with the water.
  - fr: Donnez quelques brèves impulsions, pour détacher la pulpe sans moudre les pépins.
    en: Pulse briefly a few times, to free the pulp without grinding the pips.
  - fr: Filtrez, puis ajoutez le jus de l’orange et le sucre.
    en: Strain, then add the juice of the orange and the sugar.
